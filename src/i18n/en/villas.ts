export const villas = {
  title: 'Villas', detailTitle: 'Villa', own: 'Your villas', nearby: 'Nearby', nearYou: 'Near your location', centreOf: 'Centre of {{region}}', distance: '{{km}} km', meetingArea: 'Meeting area', families: 'Families',
  familyCount_one: '{{count}} family', familyCount_other: '{{count}} families',
  membersOnly: 'The address and the list of families are for members only.',
  relations: { pending: 'Request pending', declined: 'Request declined', member: 'You are a member', coordinator: 'You coordinate' },
  location: { undetermined: 'Search from where you are? Your location is rounded, never stored and never shown.', denied: 'Location is off for Candeia, so we searched from your city.', unavailable: 'We could not find your location, so we searched from your city.', allow: 'Allow', use: 'Use my location', openSettings: 'Settings' },
  noRegion: { title: 'Where do you live?', message: 'Choose your city to find families who meet near you.', locationMessage: 'Choose your city, or search from where you are. Your location is rounded, never stored and never shown.' },
  empty: { title: 'No villa within {{km}} km yet', message: 'Look a little further, or start the first one.', widen: 'Search within {{km}} km' },
  closed: { title: '{{name}} has closed', message: 'There may be another villa near you.', action: 'Find a villa' },
  join: { title: 'Request to join', message: 'The coordinator sees your name, your city and what you write here.', introduction: 'Introduce your family', placeholder: 'Who you are, and what you hope to find', submit: 'Send request', done: 'Request sent' },
  withdraw: { action: 'Withdraw', title: 'Withdraw your request?', message: 'The coordinator of {{name}} will no longer see it.', confirm: 'Withdraw request', done: 'Request withdrawn' },
  leave: { action: 'Leave this villa', title: 'Leave {{name}}?', message: 'You will no longer see its meeting details, and will need to ask to join again.', confirm: 'Leave', done: 'You left {{name}}' },
  remove: { action: 'Remove {{name}}', title: 'Remove {{name}}?', message: 'They will be told, and will no longer see the meeting details.', confirm: 'Remove', done: 'Family removed' },
  close: { action: 'Close villa', title: 'Close {{name}}?', message: 'Its meetings and member list will be deleted, and every family will be told. This cannot be undone.' },
  application: { title: 'Apply to coordinate', invitation: 'Start one near you', message: 'A coordinator welcomes families and sets the meeting dates. The publisher’s team reads every application.', name: 'Proposed name', experience: 'Your experience', experienceHint: 'Only the publisher’s team reads this.', submit: 'Send application', done: 'Application sent', pending: 'Application pending', pendingMessage: 'The team is reading your application for {{name}}, in {{region}}. We will notify you of the decision.', rejected: 'Application not approved' },
  panel: { title: 'Coordinator panel', menu: 'Villa settings', requests: 'Requests', meetings: 'Meetings', members: 'Families' },
  requests: { approve: 'Approve', decline: 'Decline', approved: 'Request approved', declined: 'Request declined', noIntroduction: 'No introduction was written.', emptyTitle: 'No requests waiting', emptyMessage: 'When a family asks to join, you will find them here.' },
  meetings: { title: 'Next meetings', none: 'No meeting is scheduled yet.', add: 'Add a meeting', edit: 'Change meeting', save: 'Save meeting', saved: 'Meeting saved', name: 'What you will do', time: 'Time', address: 'Address', notes: 'Notes', privacy: 'Only members see the activity, address and notes. Others see just the date and time.', cancel: 'Cancel meeting', cancelTitle: 'Cancel “{{title}}”?', cancelMessage: 'Every family in the villa will be told.', cancelled: 'Meeting cancelled', emptyTitle: 'Set the first date', emptyMessage: 'Families are told as soon as you add a meeting.' },
  form: { title: 'Edit villa', name: 'Name', description: 'Description', descriptionHint: 'Every member of Candeia can read this, so leave out addresses.', mapCaption: 'Tap to move the area', areaHint: 'Others see only this circle, never an address.', saved: 'Villa saved' },
};

export const villasErrors = {
  request_pending: 'Request pending',
  request_not_pending: 'This request was withdrawn or already decided.',
  already_member: 'You are already a member of this villa.',
  own_villa: 'You coordinate this villa.',
  application_pending: 'You already have an application pending.',
  meeting_in_past: 'Choose a date and time that are still to come.',
};
