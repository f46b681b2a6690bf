import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, spacing, themes } from '@/constants/theme';
import { CORNERS, isLeftCorner, isTopCorner, type Corner } from '../cropGeometry';

// The frame lies on the picture, so its colours do not follow the theme.
const { scrim: SCRIM_COLOR, onAccent: LINE_COLOR, primaryFill: HANDLE_BORDER_COLOR } = themes.light.colors;
const HANDLE_SIZE = 18;
const THIRDS = ['33.33%', '66.67%'] as const;

/** A rectangle in points, relative to the picture. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the square of side `size` that is centred on a corner of `frame`. */
export function getCornerFrame(frame: Frame, corner: Corner, size: number): Frame {
  return {
    left: frame.left + (isLeftCorner(corner) ? 0 : frame.width) - size / 2,
    top: frame.top + (isTopCorner(corner) ? 0 : frame.height) - size / 2,
    width: size,
    height: size,
  };
}

/** Dims the picture outside `frame`, and draws the frame with its thirds and handles. */
export function CropFrame({ frame }: { frame: Frame }): ReactNode {
  const { left, top, width, height } = frame;
  return (
    <View style={styles.layer}>
      <View style={[styles.scrim, { left: 0, right: 0, top: 0, height: top }]} />
      <View style={[styles.scrim, { left: 0, right: 0, top: top + height, bottom: 0 }]} />
      <View style={[styles.scrim, { left: 0, width: left, top, height }]} />
      <View style={[styles.scrim, { left: left + width, right: 0, top, height }]} />
      <View style={[styles.frame, frame]}>
        {THIRDS.map((position) => (
          <View key={position} style={styles.layer}>
            <View style={[styles.gridLine, { left: position, top: 0, bottom: 0, width: 1 }]} />
            <View style={[styles.gridLine, { top: position, left: 0, right: 0, height: 1 }]} />
          </View>
        ))}
      </View>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.handle, getCornerFrame(frame, corner, HANDLE_SIZE)]} />
      ))}
    </View>
  );
}

export function CropSizeLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Text size="caption" weight="bold" color="onAccent" aria-live="polite">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  scrim: { position: 'absolute', backgroundColor: SCRIM_COLOR },
  // The dark outline keeps the white frame visible on a white page.
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: LINE_COLOR,
    boxShadow: `0 0 0 1px ${SCRIM_COLOR}`,
  },
  gridLine: { position: 'absolute', backgroundColor: LINE_COLOR, opacity: 0.6 },
  handle: {
    position: 'absolute',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: HANDLE_BORDER_COLOR,
    backgroundColor: LINE_COLOR,
  },
  label: {
    alignSelf: 'center',
    borderRadius: radius.full,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    backgroundColor: HANDLE_BORDER_COLOR,
  },
});
