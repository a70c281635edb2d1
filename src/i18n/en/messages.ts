export const messages = {
  title: 'Messages',
  prompt: 'Message',
  sending: 'Sending…',
  waiting: 'Waiting for a connection',
  notSent: 'Not sent',
  failed: 'Not sent. Tap for options.',
  deleteUnsent: 'Delete message',
  deleted: 'Message deleted',
  ownPreview: 'You: {{text}}',
  viewProfile: 'View profile',
  reportHint: 'To report a message, tap it before you block.',
  offline: 'Messages will be sent when you reconnect',
  empty: {
    title: 'No conversations yet',
    message: 'Tap a member’s name, then Message, to talk in private.',
    action: 'Browse the feed',
  },
  start: {
    title: 'Say hello',
    message: 'Only the two of you can read this conversation, unless one of you reports a message.',
  },
};

export const messagesErrors = { id_taken: 'This could not be sent. Please write it again.' };
