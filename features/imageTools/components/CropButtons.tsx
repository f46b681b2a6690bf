import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import type { CropBox } from '@/services/interfaces/ImageCodec';
import { moveCropBox, scaleCropBox, type CropConstraints } from '../cropGeometry';

const MOVE_STEP_RATIO = 0.04;
const SCALE_STEP = 1.1;

interface CropButtonsProps {
  cropBox: CropBox;
  constraints: CropConstraints;
  onChange(cropBox: CropBox): void;
}

/** The alternative to dragging. A button is disabled when the box cannot change in its direction. */
export function CropButtons({ cropBox, constraints, onChange }: CropButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { imageSize } = constraints;
  const stepX = Math.ceil(imageSize.widthPx * MOVE_STEP_RATIO);
  const stepY = Math.ceil(imageSize.heightPx * MOVE_STEP_RATIO);
  const actions = [
    { id: 'moveLeft', icon: 'arrow-left', nextBox: moveCropBox(cropBox, { x: -stepX, y: 0 }, imageSize) },
    { id: 'moveUp', icon: 'arrow-up', nextBox: moveCropBox(cropBox, { x: 0, y: -stepY }, imageSize) },
    { id: 'moveDown', icon: 'arrow-down', nextBox: moveCropBox(cropBox, { x: 0, y: stepY }, imageSize) },
    { id: 'moveRight', icon: 'arrow-right', nextBox: moveCropBox(cropBox, { x: stepX, y: 0 }, imageSize) },
    { id: 'shrink', icon: 'minus', nextBox: scaleCropBox(cropBox, 1 / SCALE_STEP, constraints) },
    { id: 'enlarge', icon: 'plus', nextBox: scaleCropBox(cropBox, SCALE_STEP, constraints) },
  ] as const;
  return (
    <Row gap="xs" style={styles.row}>
      {actions.map(({ id, icon, nextBox }) => (
        <IconButton
          key={id}
          icon={icon}
          label={t(`imageTools.crop.${id}`)}
          color="text"
          background="card"
          isDisabled={(['x', 'y', 'width', 'height'] as const).every((key) => nextBox[key] === cropBox[key])}
          onPress={() => onChange(nextBox)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
