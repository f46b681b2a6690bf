import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { CalendarDate } from '@/utils/calendarDate';
import { clamp } from '@/utils/clamp';

const PLOT_HEIGHT = 120;
const VALUE_LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 4;
const DASH_HEIGHT = 1;
const BAR_WIDTH_RATIO = 0.72;
const MAX_LABELLED_BAR_COUNT = 7;

export interface Bar {
  date: CalendarDate;
  /** Null when the day has no value, which differs from 0. */
  value: number | null;
}

export interface BarChartProps {
  /** What a screen reader announces before `selectedText`. */
  label: string;
  bars: readonly Bar[];
  maximumValue: number;
  color: string;
  selectedIndex: number;
  selectedText: string;
  onSelect(index: number): void;
}

/**
 * One touch target for all bars, because thirty bars are each too narrow to be one. A tap selects the bar
 * under it, and a screen reader steps through the bars as it does through a slider's values.
 */
export function BarChart({
  label,
  bars,
  maximumValue,
  color,
  selectedIndex,
  selectedText,
  onSelect,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const hasLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const columnPercent = 100 / bars.length;
  const getHeight = (value: number | null): number =>
    Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * (value ?? 0)) / maximumValue);
  const selectBar = (index: number): void => onSelect(clamp(index, 0, bars.length - 1));

  function renderBar({ date, value }: Bar, index: number): ReactNode {
    const isSelected = index === selectedIndex;
    // A day without a value gets a grey dash, which is thinner than the bar for 0.
    const height = value === null ? DASH_HEIGHT : getHeight(value);
    return (
      <Rect
        key={date}
        x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
        y={PLOT_HEIGHT - height}
        width={`${BAR_WIDTH_RATIO * columnPercent}%`}
        height={height}
        rx={Math.min(hasLabels ? 7 : 3, height / 2)}
        fill={value === null ? colors.outline : color}
        fillOpacity={isSelected ? 1 : 0.62}
      />
    );
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this value only, not from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={selectedText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectBar(Math.floor((nativeEvent.locationX / width) * bars.length))
      }
    >
      <View style={[styles.chart, hasLabels && styles.belowValues]}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {!hasLabels && (
            <Rect
              x={`${selectedIndex * columnPercent}%`}
              width={`${columnPercent}%`}
              height={PLOT_HEIGHT}
              rx={3}
              fill={colors.border}
            />
          )}
          {bars.map(renderBar)}
        </Svg>
        {hasLabels && (
          <View style={styles.values}>
            {bars.map(({ date, value }, index) => (
              <Text
                key={date}
                size="micro"
                align="center"
                weight="semibold"
                color={index === selectedIndex ? 'text' : 'textSecondary'}
                style={[styles.column, { marginBottom: getHeight(value) + 2 }]}
              >
                {value ?? '—'}
              </Text>
            ))}
          </View>
        )}
        <DateAxis dates={bars.map((bar) => bar.date)} selectedIndex={selectedIndex} />
      </View>
    </View>
  );
}

function DateAxis({ dates, selectedIndex }: { dates: CalendarDate[]; selectedIndex: number }): ReactNode {
  const { formatDate } = useTranslation();
  if (dates.length > MAX_LABELLED_BAR_COUNT) {
    const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
    return (
      <View style={styles.axis}>
        {dates
          .filter((_, index) => labelledIndexes.includes(index))
          .map((date) => (
            <Text key={date} size="micro" color="textSecondary">
              {formatDate(date, 'short')}
            </Text>
          ))}
      </View>
    );
  }
  return (
    <View style={styles.axis}>
      {dates.map((date, index) => (
        <Text
          key={date}
          size="micro"
          align="center"
          numberOfLines={1}
          weight={index === selectedIndex ? 'bold' : 'regular'}
          color={index === selectedIndex ? 'text' : 'textSecondary'}
          style={styles.column}
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without touchable children, a tap's locationX is relative to the whole chart.
  chart: { pointerEvents: 'none', gap: spacing.xs + 2 },
  belowValues: { paddingTop: VALUE_LABEL_HEIGHT },
  values: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1 },
});
