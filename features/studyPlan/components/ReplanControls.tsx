import { useState, type ReactNode } from 'react';
import { DatePrompt } from '@/components/DateTimePrompt';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { showUndoToast } from '@/components/showUndoToast';
import { useBlockActions } from '@/features/planner/useBlockActions';
import { useToday } from '@/hooks/useNow';
import { useFeatureStore } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, WEEKDAYS, type CalendarDate } from '@/utils/calendarDate';
import { getFinishDateLimits, type StudyPlan } from '../studyPlan';
import { createStudyPlanStore } from '../studyPlanStore';

/** Offers Replan when pages were missed, and another finish date at any time. */
export function ReplanControls({
  plan,
  missedPageCount,
}: {
  plan: StudyPlan;
  missedPageCount: number;
}): ReactNode {
  const { t, formatDate } = useTranslation();
  const { replan } = useFeatureStore(createStudyPlanStore);
  const { reportResult } = useBlockActions();
  const today = useToday();
  const [prompt, setPrompt] = useState<'noDays' | 'finishDate'>();
  const closePrompt = (): void => setPrompt(undefined);

  async function replanUntil(finishDate: CalendarDate): Promise<void> {
    const change = await replan(plan, finishDate);
    if (!change) setPrompt('noDays');
    else if (reportResult(change.result)) showUndoToast(t, 'studyPlan.replanned', change.undo);
  }

  return (
    <>
      {missedPageCount > 0 && (
        <Notice
          tone="warning"
          message={t('studyPlan.missed', { count: missedPageCount })}
          action={{ label: t('studyPlan.replan'), onPress: () => void replanUntil(plan.finishDate) }}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('studyPlan.finishBy', { date: formatDate(plan.finishDate, 'shortWithYear') })}
          subtitle={t('studyPlan.changeDateHint')}
          leading={<Icon name="calendar-check-outline" color="primary" />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => setPrompt('finishDate')}
        />
      </RowGroup>
      {prompt === 'noDays' && (
        <Dialog
          title={t('studyPlan.laterDate.title')}
          message={t('studyPlan.laterDate.message')}
          actions={[{ label: t('studyPlan.laterDate.action'), onPress: () => setPrompt('finishDate') }]}
          onClose={closePrompt}
        />
      )}
      {prompt === 'finishDate' && (
        <DatePrompt
          {...getFinishDateLimits(today)}
          title={t('studyPlan.form.finishDate')}
          value={plan.finishDate > today ? plan.finishDate : addCalendarDays(today, WEEKDAYS.length)}
          onPick={(finishDate) => void replanUntil(finishDate)}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
