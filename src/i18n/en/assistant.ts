export const assistant = {
  title: 'Assistant',
  open: 'Open assistant',
  draftWithAssistant: 'Draft with assistant',
  typing: 'The assistant is writing',
  sources: 'From your library',
  anyChild: 'we',
  offline: 'The assistant needs a connection. Your text is kept',
  limitMessage: 'The assistant is back tomorrow. Your text is kept',
  remainingRequests_one: '{{count}} request left today',
  remainingRequests_other: '{{count}} requests left today',
  record: {
    mode: 'Record',
    placeholder: 'Describe your day…',
    welcomeTitle: 'How was the day?',
    welcomeMessage: 'Tell it as you would to a friend, and get a record ready to check and save.',
    prompts: {
      first: 'Today {{name}} read…',
      second: 'Today {{name}} practised…',
      third: 'Yesterday {{name}} made…',
    },
  },
  question: {
    mode: 'Question',
    placeholder: 'Ask about teaching…',
    welcomeTitle: 'What would you like to know?',
    welcomeMessage: 'Answers come from your library and the home method, with the lessons to read.',
    prompts: {
      first: 'How long should a lesson last?',
      second: 'How do I teach fractions?',
      third: 'What is narration?',
    },
  },
  draft: {
    label: 'Draft',
    saved: 'Saved',
    editAndSave: 'Edit and save',
    use: 'Use this draft',
    openRecord: 'Open record',
    filled: 'Draft added. Check it, then save',
  },
  clear: {
    action: 'Clear conversation',
    title: 'Clear this conversation?',
    message: 'Its messages and unsaved drafts will be deleted. Your records stay.',
    confirm: 'Clear',
    done: 'Conversation cleared',
  },
};

export const assistantErrors = {
  daily_limit_reached: 'Daily limit reached',
  assistant_timeout: 'The assistant took too long. This request was not counted.',
  assistant_unavailable: 'The assistant is unavailable for a moment. This request was not counted.',
};
