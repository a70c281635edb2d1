export const support = {
  title: 'Support',
  new: 'Write to support',
  sendAsNew: 'Send your reply as a new ticket',
  topic: 'Topic',
  message: 'How can we help?',
  messageHint: 'Your app version and the number of unsent changes go with this message.',
  send: 'Send message',
  sent: 'Message sent. We will reply here.',
  reply: 'Write a reply…',
  team: 'Candeia support',
  topics: {
    account: 'Account',
    plan: 'Plan',
    materials: 'Materials',
    app_problem: 'App problem',
    other: 'Other',
  },
  statuses: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  empty: {
    title: 'We are here to help',
    message: 'Ask the publisher’s team about your account, your plan, the materials or the app.',
  },
  close: {
    action: 'Close ticket',
    title: 'Close this ticket?',
    message: 'It can still be read, but nobody can reply to it.',
    confirm: 'Yes, close it',
    done: 'Ticket closed',
  },
};

export const supportErrors = {
  topic_required: 'Choose a topic.',
  ticket_closed: 'This ticket is closed.',
  ticket_changed: 'A new message arrived while you were writing. Read it, then send again.',
};
