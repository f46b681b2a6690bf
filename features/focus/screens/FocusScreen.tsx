import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { ScreenProps } from '@/constants/routes';
import { findCurrentOrNextBlock } from '@/features/planner/blockRules';
import { useBlocks } from '@/features/planner/useBlocks';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toCalendarDate } from '@/utils/calendarDate';
import { ActiveSession } from '../components/ActiveSession';
import { SessionResult } from '../components/SessionResult';
import { SessionSetup } from '../components/SessionSetup';
import { isActive } from '../focusRules';
import { useCurrentSession } from '../useFocusSessions';

export function FocusScreen({ route, navigation }: ScreenProps<'Focus'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow('minute');
  const { date = toCalendarDate(now), blockId } = route.params ?? {};
  const { session, isLoading } = useCurrentSession();
  const { blocks, isLoading: isDayLoading } = useBlocks(date);

  if (isLoading || isDayLoading) {
    return (
      <Screen title={t('focus.title')}>
        <ScrollContent>
          <SkeletonRows rowCount={2} />
        </ScrollContent>
      </Screen>
    );
  }
  if (!session) {
    return (
      <SessionSetup
        blocks={blocks}
        initialBlockId={blockId ?? findCurrentOrNextBlock(blocks, getMinuteOfDay(now))?.id}
        onStart={(block) => navigation.setParams({ blockId: block?.id })}
      />
    );
  }
  if (!isActive(session)) return <SessionResult session={session} />;
  return (
    <ActiveSession
      session={session}
      isOtherBlockRequested={blockId !== undefined && blockId !== session.blockId}
    />
  );
}
