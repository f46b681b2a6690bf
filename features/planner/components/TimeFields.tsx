import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { DateField, TimeField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import {
  crossesMidnight,
  DURATION_SHORTCUTS_MIN,
  getDurationMin,
  moveStart,
  toEndMin,
  type BlockFieldsProps,
} from '../blockForm';
import { rangesOverlap } from '../blockRules';
import { getBlockTitle } from '../blockText';
import { useBlocks } from '../useBlocks';

const MAX_LISTED_OVERLAP_COUNT = 3;

export function TimeFields({
  values,
  errors,
  onChange,
  blockId,
}: BlockFieldsProps & { blockId: string | undefined }): ReactNode {
  const { t, formatDuration, formatTime } = useTranslation();
  const { blocks } = useBlocks(values.date);
  const overlapTitles = blocks
    .filter((block) => block.id !== blockId && rangesOverlap(block, values))
    .slice(0, MAX_LISTED_OVERLAP_COUNT)
    .map((block) => getBlockTitle(block, t));

  function renderNotice(): ReactNode {
    if (!crossesMidnight(values)) {
      const titles = overlapTitles.join(', ');
      return titles ? <Notice tone="warning" message={t('planner.editor.overlapsWith', { titles })} /> : null;
    }
    if (values.isSplit)
      return (
        <Notice
          icon="weather-night"
          message={t('planner.editor.splitSummary', { time: formatTime(values.endMin) })}
        />
      );
    const action = { label: t('planner.editor.split'), onPress: () => onChange({ isSplit: true }) };
    return <Notice icon="weather-night" message={t('planner.editor.splitOffer')} action={action} />;
  }

  return (
    <Card>
      <Row gap="sm" style={styles.times}>
        <TimeField
          label={t('planner.editor.start')}
          value={values.startMin}
          onChange={(startMin) => onChange(moveStart(values, startMin))}
          style={styles.time}
        />
        <TimeField
          label={t('planner.editor.end')}
          value={values.endMin}
          error={errors.endMin}
          onChange={(minute) => onChange({ endMin: toEndMin(minute) })}
          style={styles.time}
        />
      </Row>
      {renderNotice()}
      <ChoiceChips
        choices={DURATION_SHORTCUTS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
        value={getDurationMin(values)}
        onChange={(durationMin) => onChange({ endMin: toEndMin(values.startMin + durationMin) })}
      />
      <DateField
        label={t('planner.editor.date')}
        value={values.date}
        onChange={(date) => onChange({ date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
});
