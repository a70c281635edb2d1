export const children = {
  title: 'Children',
  add: 'Add a child',
  edit: 'Edit child',
  save: 'Save child',
  saved: 'Profile saved',
  deleted: '{{name}}’s profile was deleted',
  archived: 'Profile deleted, records kept',
  age_zero: 'Under 1 year',
  age_one: '{{count}} year old',
  age_other: '{{count}} years old',
  empty: {
    title: 'Who are you teaching?',
    message: 'Add a child to start planning and keeping their records.',
  },
  form: {
    name: 'Name',
    birthDate: 'Birth date',
    stage: 'Stage',
    interests: 'Interests',
    interestsPlaceholder: 'Insects, drawing, football',
    interestsHint: 'Up to 10, separated by commas.',
    learningStyle: 'Learning style',
    learningStylePlaceholder: 'What helps this child learn best?',
    consent:
      'By saving, you confirm that you are this child’s parent or guardian, and agree to Candeia storing these details privately.',
  },
  delete: {
    action: 'Delete child',
    title: 'Delete {{name}}?',
    message: '{{name}}’s profile and plan will be deleted.',
    recordsMessage_one:
      '{{name}}’s profile and plan will be deleted. What about their {{count}} record?',
    recordsMessage_other:
      '{{name}}’s profile and plan will be deleted. What about their {{count}} records?',
    keepRecords: 'Keep records',
    deleteRecords: 'Delete records too',
  },
};
