import { BREATHING_PATTERNS, getBreathingPosition, getBreathingSeconds } from './breathing';

const { box, four_seven_eight, coherent } = BREATHING_PATTERNS;

test.each([
  [0, 'in', 4],
  [4, 'hold', 7],
  [10, 'hold', 1],
  [11, 'out', 8],
  [19, 'in', 4],
])('4-7-8 at second %d is "%s" with %d seconds left', (second, action, secondsLeftInPhase) => {
  expect(getBreathingPosition(four_seven_eight, second)).toMatchObject({
    action,
    secondsLeftInPhase,
  });
});

test('the hold after breathing in stays full', () => {
  expect(getBreathingPosition(box, 6).fullness).toBe(1);
});

test('the hold after breathing out stays empty', () => {
  expect(getBreathingPosition(box, 14).fullness).toBe(0);
});

test.each([
  [box, 1, 64],
  [four_seven_eight, 1, 57],
  [coherent, 20, 1200],
])('a session ends on a whole cycle (%#)', (pattern, minutes, expectedSeconds) => {
  expect(getBreathingSeconds(pattern, minutes)).toBe(expectedSeconds);
});
