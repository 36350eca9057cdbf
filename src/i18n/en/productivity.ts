export const productivity = {
  goal: {
    label: 'Daily goal',
    progress: '{{delivered}} of {{goal}}',
    remaining_one: '{{total}} more to reach your goal',
    remaining_other: '{{total}} more to reach your goal',
    reached: 'You reached your goal',
    none: 'No goal is set for you',
  },
  completed: { label: 'Completed', caption: 'Delivered today' },
  pending: { label: 'Pending', caption: 'Still to visit today' },
  efficiency: {
    label: 'Efficiency',
    caption_one: '{{delivered}} of {{total}} visit',
    caption_other: '{{delivered}} of {{total}} visits',
    none: 'No visits yet',
  },
  incidents: {
    label: 'Incidents',
    rejected_one: '{{total}} rejected',
    rejected_other: '{{total}} rejected',
    rescheduled_one: '{{total}} rescheduled',
    rescheduled_other: '{{total}} rescheduled',
    none: 'None today',
  },
  chart: {
    goal: 'Goal {{goal}}',
    bar_one: '{{day}}: {{count}} delivery',
    bar_other: '{{day}}: {{count}} deliveries',
  },
  downloading: 'Your work is still downloading, so these figures may rise.',
  notDownloaded: 'Your work has not downloaded yet, so these figures may be incomplete.',
  loadFailed: 'Your figures could not be read',
} as const;
