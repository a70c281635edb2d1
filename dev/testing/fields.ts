export function buildChildFields(overrides = {}) {
  return {
    name: 'Bento',
    birthDate: '2017-03-10',
    stage: 'elementary',
    learningStyle: '',
    interests: [],
    ...overrides,
  };
}

export function buildRecordFields(childId, overrides = {}) {
  return {
    childId,
    date: '2027-03-10',
    title: 'The beans sprouted',
    subject: 'science',
    body: 'Measured all three cups.',
    photoPath: null,
    planItemId: null,
    ...overrides,
  };
}
