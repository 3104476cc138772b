import { EFFECT_FACTOR, measureDiaryRate, simulateDiary } from '../../../test/mood-diary';
import { getWeekday, shiftDate } from '../time/calendar';
import { findMoodPatterns, getPatternShortfall } from './patterns';

function createDays(dayCount, createDay) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftDate('2027-01-04', index);
    return { date, mood: 3, factors: [], ...createDay(index, date) };
  });
}

const createRunDay = (isRunDay) => (isRunDay ? { mood: 4, factors: ['run'] } : {});
const listFactors = (days) => findMoodPatterns(days).map((pattern) => pattern.factor);

describe('statistical targets', () => {
  test('a seed always gives the same diary', () => {
    expect(simulateDiary(1)).toEqual(simulateDiary(1));
  });

  test.each([30, 90, 365])('at most 5% of %d-day diaries show a false pattern', (dayCount) => {
    const rate = measureDiaryRate(300, { dayCount }, (days) => listFactors(days).length > 0);

    expect(rate).toBeLessThanOrEqual(0.05);
  });

  test.each([90, 365])(
    'at most 5% of %d-day diaries show a false pattern when moods and factors follow weekdays',
    (dayCount) => {
      const options = { dayCount, weekdayDeviation: 0.3, hasRoutines: true };

      const rate = measureDiaryRate(300, options, (days) => listFactors(days).length > 0);

      expect(rate).toBeLessThanOrEqual(0.05);
    },
  );

  test('a 0.8-point effect is found in at least 80% of 90-day diaries', () => {
    const rate = measureDiaryRate(300, { effect: 0.8 }, (days) =>
      listFactors(days).includes(EFFECT_FACTOR),
    );

    expect(rate).toBeGreaterThanOrEqual(0.8);
  });
});

describe('findMoodPatterns', () => {
  test('reports both means and both day counts', () => {
    const days = createDays(30, (index) => createRunDay(index % 3 === 0));

    expect(findMoodPatterns(days)).toEqual([
      {
        factor: 'run',
        meanDifference: 1,
        meanWith: 4,
        meanWithout: 3,
        dayCountWith: 10,
        dayCountWithout: 20,
      },
    ]);
  });

  test('a factor with lower mood has a negative difference', () => {
    const [pattern] = findMoodPatterns(simulateDiary(1, { dayCount: 180, effect: -1 }));

    expect(pattern.meanDifference).toBeLessThan(-0.5);
  });

  test('an untracked day counts on neither side', () => {
    const days = createDays(60, (index) =>
      index < 30 ? createRunDay(index % 3 === 0) : { unknownFactors: ['run'] },
    );

    expect(findMoodPatterns(days)).toMatchObject([{ dayCountWith: 10, dayCountWithout: 20 }]);
  });

  test('the order of the days does not matter', () => {
    const days = simulateDiary(1, { effect: 1.5 });
    const daysByMood = [...days].sort((first, second) => first.mood - second.mood);

    expect(findMoodPatterns(daysByMood)).toEqual(findMoodPatterns(days));
  });

  test('finds a Monday and Thursday routine that is sometimes skipped', () => {
    const days = simulateDiary(1, { dayCount: 180, factorCount: 0 }).map((day, index) =>
      [1, 4].includes(getWeekday(day.date)) && index % 4 !== 0
        ? { ...day, mood: day.mood + 1, factors: ['gym'] }
        : day,
    );

    expect(listFactors(days)).toEqual(['gym']);
  });

  test('does not credit bright Mondays and Thursdays to a routine on those days', () => {
    const days = createDays(180, (index, date) => {
      if (![1, 4].includes(getWeekday(date))) return {};
      return { mood: 4, factors: index % 4 === 0 ? [] : ['gym'] };
    });

    expect(findMoodPatterns(days)).toEqual([]);
  });

  test('does not credit the weekend to a factor that occurs only then', () => {
    const days = createDays(365, (_, date) => createRunDay(getWeekday(date) >= 6));

    expect(findMoodPatterns(days)).toEqual([]);
  });

  test('does not credit a single lasting change to a factor that began with it', () => {
    expect(findMoodPatterns(createDays(90, (index) => createRunDay(index >= 45)))).toEqual([]);
  });

  test('reports both of two factors that nearly coincide', () => {
    const days = simulateDiary(1, { effect: 1.5 }).map((day, index) =>
      day.factors.includes(EFFECT_FACTOR) && index % 10 !== 0
        ? { ...day, factors: [...day.factors, 'outdoors'] }
        : day,
    );

    expect(listFactors(days).sort()).toEqual([EFFECT_FACTOR, 'outdoors']);
  });

  test('a constant mood has no pattern', () => {
    expect(findMoodPatterns(simulateDiary(1).map((day) => ({ ...day, mood: 4 })))).toEqual([]);
  });

  test('a factor that is present on all days has no pattern', () => {
    const days = simulateDiary(1).map((day) => ({ ...day, factors: ['coffee'] }));

    expect(findMoodPatterns(days)).toEqual([]);
  });

  test('four days with a factor are too few', () => {
    expect(findMoodPatterns(createDays(40, (index) => createRunDay(index % 10 === 0)))).toEqual([]);
  });

  test('an empty diary has no pattern', () => {
    expect(findMoodPatterns([])).toEqual([]);
  });
});

describe('getPatternShortfall', () => {
  test('an empty diary needs 21 days', () => {
    expect(getPatternShortfall([])).toEqual({ missingDayCount: 21, nearestFactor: null });
  });

  test('a long diary without factors needs five days with one', () => {
    expect(getPatternShortfall(createDays(30, () => ({})))).toEqual({
      missingDayCount: 5,
      nearestFactor: null,
    });
  });

  test('names the factor that is nearest to being tested', () => {
    const days = createDays(25, (index) => ({ factors: index < 3 ? ['work', 'run'] : ['work'] }));

    expect(getPatternShortfall(days)).toEqual({
      missingDayCount: 2,
      nearestFactor: { factor: 'run', missingDayCountWith: 2, missingDayCountWithout: 0 },
    });
  });

  test('21 days with five on each side are enough', () => {
    expect(
      getPatternShortfall(createDays(21, (index) => createRunDay(index % 3 === 0))),
    ).toBeNull();
  });
});

test('a repeated date counts once', () => {
  const days = createDays(30, (index) => createRunDay(index % 3 === 0));

  expect(findMoodPatterns([...days, ...days])).toMatchObject([{ dayCountWith: 10 }]);
});
