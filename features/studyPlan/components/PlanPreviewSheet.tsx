import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { describeTimeRange, formatPageRange } from '@/features/planner/blockText';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { toCalendarDate } from '@/utils/calendarDate';
import { listPages } from '../pageRanges';
import type { StudyPlanDraft } from '../studyPlan';
import { listStudyDates, scheduleSessions, STUDY_APPEARANCE } from '../studySchedule';

interface PlanPreviewSheetProps {
  draft: StudyPlanDraft;
  onCreate(): void;
  onClose(): void;
}

export function PlanPreviewSheet({ draft, onCreate, onClose }: PlanPreviewSheetProps): ReactNode {
  const translation = useTranslation();
  const { t, formatRelativeDate } = translation;
  const { colors } = useTheme();
  const now = useNow('day');
  const pages = listPages(draft);
  const sessions = scheduleSessions(pages, listStudyDates(draft, now), draft);
  const summary = t('studyPlan.preview.summary', {
    count: sessions.length,
    pages: t('library.pageCount', { count: pages.length }),
  });
  return (
    <Sheet onClose={onClose}>
      <ListRow
        title={t('studyPlan.preview.pace', {
          count: Math.round(pages.length / Math.max(1, sessions.length)),
        })}
        subtitle={`${summary}\n${describeTimeRange(draft, translation)}`}
        leading={<IconSquare icon={STUDY_APPEARANCE.icon} accent={STUDY_APPEARANCE.color} />}
      />
      <Button label={t('studyPlan.form.create')} onPress={onCreate} />
      <View>
        {sessions.map((session, index) => (
          <Row
            key={session.date}
            style={[styles.session, index > 0 && styles.divided, { borderColor: colors.border }]}
          >
            <Text color="textSecondary" style={styles.date}>
              {formatRelativeDate(session.date, toCalendarDate(now))}
            </Text>
            <Text weight="semibold">{formatPageRange(session, t)}</Text>
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  session: { paddingVertical: spacing.md },
  divided: { borderTopWidth: 1 },
  date: { flex: 1 },
});
