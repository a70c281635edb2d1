export const settings = {
  title: 'Settings',
  version: 'Candeia {{version}}',
  language: 'Language',
  theme: 'Theme',
  sections: { account: 'Account', app: 'App', privacy: 'Privacy' },
  languages: { system: 'Same as phone', en: 'English', 'pt-BR': 'Português (Brasil)' },
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  profile: {
    title: 'Profile',
    saved: 'Profile saved',
    addName: 'Add your name',
    addNameHint: 'So that other families know who you are',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    otherDevices: 'Your other devices will be signed out.',
    saved: 'Password changed',
  },
  sync: {
    title: 'Sync',
    now: 'Sync now',
    running: 'Syncing…',
    complete: 'Up to date · {{time}}',
    unsent_one: '{{count}} change waiting to sync',
    unsent_other: '{{count}} changes waiting to sync',
  },
  notifications: {
    title: 'Notifications',
    explanation:
      'Notifications appear inside Candeia. Support replies and villa decisions are also sent by email, unless you switch them off here.',
    types: {
      like: 'Likes',
      comment: 'Comments',
      reply: 'Answers in groups',
      message: 'Messages',
      villa: 'Villas',
      support: 'Support',
      achievement: 'Achievements',
    },
  },
  location: {
    title: 'Location',
    purpose: 'Only to find villas',
    granted: 'Allowed',
    denied: 'Off',
    undetermined: 'Not asked',
  },
  deletion: {
    title: 'Request data deletion',
    screenTitle: 'Data deletion',
    explanation:
      'The publisher’s team will delete your account within 30 days. You can cancel until they do. After that, nothing can be recovered.',
    listTitle: 'What is deleted',
    data: {
      account: 'Your account, profile and library access',
      records: 'Children, records, photos and plan',
      community: 'Posts, comments, likes, messages and villas',
      history: 'Assistant history, tickets and notifications',
    },
    advice:
      'To keep your records, export them as a PDF first. A villa that you coordinate will close.',
    confirmation: 'Type DELETE to confirm',
    submit: 'Request deletion',
    requested: 'Your request was sent',
    pendingTitle: 'Deletion requested',
    pendingMessage: 'Your account will be deleted by {{date}}.',
    cancel: 'Cancel the request',
    cancelled: 'Your account will not be deleted',
  },
};

export const settingsErrors = {
  wrong_password: 'This is not your current password.',
  confirmation_mismatch: 'Type DELETE in capital letters.',
};
