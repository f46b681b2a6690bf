export const onboarding = {
  tagline: 'Your documents and your day, all on this phone.',
  step: 'Step %{stepNumber} of %{stepCount}',
  languageTitle: 'Choose your language',
  languageMessage: 'No account, no internet. You can change this in Settings.',
  notificationsTitle: 'Get reminded on time',
  notificationsMessage: 'If you skip this, reminders still wait in your Inbox.',
  benefits: {
    tasks: 'Before a task is due',
    streaks: 'When a streak is about to break',
    focus: 'When a focus session ends',
  },
  allowNotifications: 'Allow notifications',
  templateTitle: 'Start with a ready-made day',
  templateMessage: 'It fills today’s plan, and you can change every block.',
  blockCount: '%{count} blocks',
  useTemplate: 'Plan my day',
};
