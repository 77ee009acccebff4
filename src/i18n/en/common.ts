export const common = {
  appName: 'Wristpoint',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  premium: 'Premium',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  errorTitle: 'Something went wrong',
  characterCount: '%{length} of %{maxLength} characters',
  tabs: {
    live: 'Live',
    history: 'History',
    stats: 'Stats',
    settings: 'Settings',
  },
  updated: {
    justNow: 'Updated just now',
    minutesAgo: 'Updated %{minutes} min ago',
    hoursAgo: 'Updated %{hours} h ago',
    daysAgo: {
      one: 'Updated %{count} day ago',
      other: 'Updated %{count} days ago',
    },
  },
  /** Day.js format patterns. */
  datePatterns: {
    short: 'D MMM',
    weekday: 'ddd D MMM',
    weekdayTime: 'ddd D MMM, HH:mm',
    long: 'D MMMM YYYY',
    monthTitle: 'MMMM YYYY',
    shortMonth: 'MMM',
  },
};
