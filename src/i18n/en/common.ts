export const common = {
  appName: 'Candeia',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  send: 'Send',
  undo: 'Undo',
  seeAll: 'See all',
  moreOptions: 'More options',
  showText: 'Show characters',
  hideText: 'Hide characters',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  loading: 'Loading',
  tabPosition: 'tab, {{number}} of {{total}}',
  loadMore: 'Load more',
  loadFailed: 'We couldn’t load this',
  tryAgain: 'Try again',
  offline: 'Offline',
  offlineMessage: 'This will update when you reconnect',
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  notFound: { title: 'This is no longer available', message: 'It may have been removed.' },
  noMatch: {
    title: 'Nothing matches these filters',
    queryTitle: 'Nothing found for “{{query}}”',
    message: 'Try another word, or widen the search.',
    clear: 'Clear filters',
  },
};

export const tabs = {
  Community: 'Community',
  Record: 'Record',
  Plan: 'Plan',
  Library: 'Library',
  More: 'More',
};

export const subjects = {
  portuguese: 'Portuguese',
  math: 'Math',
  science: 'Science',
  history: 'History',
  geography: 'Geography',
  art: 'Art',
  other: 'Other',
};

export const stages = {
  literacy: 'Literacy',
  elementary: 'Elementary',
  intermediate: 'Intermediate',
  composition: 'Composition',
};

export const dateRanges = {
  title: 'Period',
  any: 'Any date',
  thisWeek: 'This week',
  thisMonth: 'This month',
  thisYear: 'This school year',
  lastYear: 'Last school year',
  custom: 'Custom period',
  from: 'From',
  to: 'To',
  apply: 'Use these dates',
};

export const regions = {
  label: 'City',
  placeholder: 'Choose your city',
  search: 'Search cities',
  prompt: 'Type the name of your city.',
  noMatch: 'No city found for “{{query}}”. Check the spelling, or choose a nearby city.',
};

export const photos = {
  photo: 'Photo',
  open: 'Open photo',
  take: 'Take a photo',
  choose: 'Choose a photo',
  replace: 'Replace photo',
  remove: 'Remove photo',
  cameraDenied: {
    title: 'The camera is off for Candeia',
    message: 'You can allow it in your phone’s settings, or choose a photo from the gallery now.',
  },
};
