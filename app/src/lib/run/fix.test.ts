import { createFix, START_TIME } from '../../../test/run-simulator';
import { getGpsStrength } from './fix';

describe('getGpsStrength', () => {
  it.each([
    [10, 'strong'],
    [20, 'fair'],
    [30, 'weak'],
    [30.1, 'none'],
    [-1, 'none'],
    [null, 'none'],
  ])('rates accuracy %s as %s', (accuracy, expected) => {
    expect(getGpsStrength(createFix(0, 0, 0, accuracy), START_TIME)).toBe(expected);
  });

  it('is none before the first fix', () => {
    expect(getGpsStrength(null, START_TIME)).toBe('none');
  });

  it('is none when the latest fix is over 10 seconds old', () => {
    expect(getGpsStrength(createFix(0, 0, 0), START_TIME + 10_001)).toBe('none');
  });
});
