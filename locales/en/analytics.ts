export const analytics = {
  range: '%{count} days',
  averageCompletion: 'Average completion',
  focusMinutes: 'Focus minutes',
  completionChart: 'Completion by day',
  focusChart: 'Focus minutes by day',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  emptyTitle: 'Your progress will be here',
  emptyMessage: 'Plan a day or run a focus session to see how each day went.',
  planDay: 'Plan your day',
};
