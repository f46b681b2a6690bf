import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

interface PageStepperProps {
  pageNumber: number;
  pageCount: number;
  onChange(pageNumber: number): void;
  onPressNumber(): void;
}

/** The page indicator between the buttons for the previous and the next page. Made for a row. */
export function PageStepper({ pageNumber, pageCount, onChange, onPressNumber }: PageStepperProps): ReactNode {
  const { t } = useTranslation();
  const label = `${t('viewer.pageOfCount', { pageNumber, pageCount })}, ${t('viewer.goToPage')}`;
  return (
    <>
      <IconButton
        icon="chevron-up"
        color="text"
        label={t('viewer.previousPage')}
        isDisabled={pageNumber <= 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <Touchable label={label} onPress={() => onPressNumber()} style={styles.indicator}>
        <Text weight="bold" color="primary" style={styles.digits}>{`${pageNumber} / ${pageCount}`}</Text>
      </Touchable>
      <IconButton
        icon="chevron-down"
        color="text"
        label={t('viewer.nextPage')}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: MIN_TOUCH_SIZE, minWidth: 56, alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
