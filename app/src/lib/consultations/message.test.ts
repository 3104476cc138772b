import openApi from '../../../../server/openapi.json';
import { formatWaitingTime } from './describe-consultation';
import { MAXIMUM_BODY_LENGTH, measureBody } from './message';
import { getGroupPosition } from './message-groups';

/** `time` has no offset, so it is in the device time zone. */
function createMemberMessage(time: string) {
  return { sender: 'member', sent_at: time } as const;
}

test("the length limit equals the server's", () => {
  expect(openApi.components.schemas.SendFrame.properties.body.maxLength).toBe(MAXIMUM_BODY_LENGTH);
});

test('a body is measured in code points, after trimming', () => {
  expect(measureBody(' a\u{1F33F} \n')).toBe(2);
});

test('a pause of over five minutes ends a group', () => {
  const [first, second, third] = ['09:00', '09:05', '09:11'].map((time) =>
    createMemberMessage(`2027-01-11T${time}`),
  );

  expect(getGroupPosition(first, second, third)).toEqual({
    newDate: null,
    startsGroup: false,
    endsGroup: true,
  });
});

test('the first message after midnight starts a day and a group', () => {
  const position = getGroupPosition(
    createMemberMessage('2027-01-10T23:59'),
    createMemberMessage('2027-01-11T00:01'),
    undefined,
  );

  expect(position).toMatchObject({ newDate: '2027-01-11', startsGroup: true });
});

test.each([
  ['2027-01-11T09:00:20Z', 'Just now'],
  ['2027-01-11T08:48:00Z', '12 min'],
  ['2027-01-11T05:30:00Z', '3 h'],
  ['2027-01-09T08:00:00Z', '2 days'],
])('a wait since %s reads "%s" at 09:00', (waitingSince, expected) => {
  expect(formatWaitingTime(waitingSince, Date.parse('2027-01-11T09:00:00Z'))).toBe(expected);
});
