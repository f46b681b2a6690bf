import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useUnreadCount } from '@/features/inbox/inboxStore';
import { useBlocks } from '@/features/planner/useBlocks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { getMinuteOfDay, toCalendarDate } from '@/utils/calendarDate';
import { DaySummary } from '../components/DaySummary';
import { DueTasks } from '../components/DueTasks';
import { NextBlockCard } from '../components/NextBlockCard';
import { RecentFiles } from '../components/RecentFiles';
import { Shortcuts } from '../components/Shortcuts';

function getGreeting(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t, formatDate } = useTranslation();
  const now = useNow('minute');
  const today = toCalendarDate(now);
  const { blocks, isLoading } = useBlocks(today);
  const unreadCount = useUnreadCount();
  return (
    <Screen
      overline={formatDate(today, 'long')}
      title={t(`home.greeting.${getGreeting(now.getHours())}`)}
      actions={[
        {
          icon: 'bell-outline',
          label: t('home.unreadCount', { count: unreadCount }),
          badgeCount: unreadCount,
          onPress: () => navigation.navigate('Inbox'),
        },
        { icon: 'cog-outline', label: t('home.settings'), onPress: () => navigation.navigate('Settings') },
      ]}
      headerContent={<DaySummary blocks={blocks} isLoading={isLoading} />}
    >
      <ScrollContent>
        <NextBlockCard
          today={today}
          minuteOfDay={getMinuteOfDay(now)}
          blocks={blocks}
          isLoading={isLoading}
        />
        <Shortcuts />
        <DueTasks />
        <RecentFiles />
      </ScrollContent>
    </Screen>
  );
}
