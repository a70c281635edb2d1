export const achievements = {
  title: 'Achievements',
  yourProgress: 'Your progress',
  summary: '{{earned}} of {{total}} badges earned',
  progress: '{{progress}} of {{target}}',
  stepProgress: '{{progress}} of {{target}} steps',
  earnedOn: 'Earned {{date}}',
  unlocked: 'You earned a badge',
  badges: {
    first_record: {
      name: 'First record',
      goal: 'Write down one lesson',
      praise: 'Your year has its first page.',
    },
    records_10: {
      name: '10 records',
      goal: 'Get the habit going',
      praise: 'It is becoming a habit.',
    },
    records_100: {
      name: '100 records',
      goal: 'Build a year to show',
      praise: 'That is a year worth showing.',
    },
    streak_7: {
      name: '7-day streak',
      goal: 'A record each day',
      praise: 'Seven days in a row. Well done!',
    },
    plan_week_done: {
      name: 'A full week',
      goal: 'Finish a week’s plan',
      praise: 'Every step of the week is done.',
    },
    first_post: {
      name: 'First post',
      goal: 'Share with the community',
      praise: 'Welcome to the conversation.',
    },
  },
};
