import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { BarChart, type BarChartProps } from './BarChart';

interface ChartCardProps extends Omit<BarChartProps, 'selectedText'> {
  title: string;
  /** The figure for the whole range. */
  summary: string;
  selectedDateText: string;
  selectedValueText: string;
}

export function ChartCard({
  title,
  summary,
  selectedDateText,
  selectedValueText,
  ...chartProps
}: ChartCardProps): ReactNode {
  return (
    <Card>
      <Row style={styles.heading}>
        <View accessible aria-label={`${title}, ${summary}`} style={styles.summary}>
          <Text size="caption" color="textSecondary">
            {title}
          </Text>
          <Text size="display">{summary}</Text>
        </View>
        <View style={styles.selection}>
          <Text size="caption" color="textSecondary" align="right">
            {selectedDateText}
          </Text>
          <Text size="caption" weight="bold" align="right">
            {selectedValueText}
          </Text>
        </View>
      </Row>
      <BarChart {...chartProps} selectedText={`${selectedDateText}, ${selectedValueText}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  summary: { flex: 1 },
  selection: { flex: 1, gap: 6 },
});
