import fc from 'fast-check';
import { ANA, buildMessage } from '../../../dev/testing/community';
import { buildTimeline, mergeMessages } from './timeline';

const getIds = (messages) => messages.map(({ id }) => id);

test('an instant with no fraction sorts before a later one in the same second', () => {
  const whole = buildMessage('whole', '2027-03-10T14:00:00Z');
  const later = buildMessage('later', '2027-03-10T14:00:00.500000Z');

  expect(getIds(mergeMessages([whole], [later]))).toEqual(['later', 'whole']);
});

test('merging gives the same history whatever arrives late or twice', () => {
  const history = ['e', 'd', 'c', 'b', 'a'].map((id) =>
    buildMessage(id, id > 'b' ? '2027-03-10T14:00:01Z' : '2027-03-10T14:00:00Z'),
  );
  const everyMessage = fc.shuffledSubarray(history, { minLength: history.length });

  fc.assert(
    fc.property(fc.shuffledSubarray(history), everyMessage, (known, incoming) => {
      expect(mergeMessages(known, incoming)).toEqual(history);
    }),
  );
});

test('a day begins at local midnight', () => {
  const history = [
    buildMessage('after', '2027-03-11T03:00:00Z'),
    buildMessage('late', '2027-03-11T02:59:00Z'),
    buildMessage('early', '2027-03-10T12:00:00Z'),
  ];

  const headings = buildTimeline(history, []).map(({ dayHeading }) => dayHeading);

  expect(headings).toEqual(['2027-03-11', null, '2027-03-10']);
});

test('a run of one member’s messages shares a time label', () => {
  const history = [
    buildMessage('reply', '2027-03-10T14:02:00Z', ANA.id),
    buildMessage('second', '2027-03-10T14:01:00Z'),
    buildMessage('first', '2027-03-10T14:00:00Z'),
  ];

  expect(buildTimeline(history, []).map(({ endsGroup }) => endsGroup)).toEqual([true, true, false]);
});

test('unsent messages follow the history even on a slow clock, and stored ones appear once', () => {
  const stored = buildMessage('stored');
  const outbox = [stored, buildMessage('unsent', '2027-03-10T13:00:00Z')].map((message) => ({
    ...message,
    errorCode: null,
  }));

  const messages = buildTimeline([stored], outbox).map(({ message }) => message);

  expect(messages).toEqual([outbox[1], stored]);
});
