import { createVitalReading } from '../../../test/vital-reading';
import type { VitalReading, VitalType } from './reading';
import {
  createBlankFormValues,
  createReadingFormSchema,
  type ReadingFormValues,
  toReadingFormValues,
} from './reading-form';
import { type DisplayUnits, getDisplayUnits } from './units';

const NOW = { at: '2027-01-12T12:00:00.000Z', utc_offset_minutes: 0 };
const METRIC = getDisplayUnits('metric', 'mmol/L');
const IMPERIAL = getDisplayUnits('imperial', 'mg/dL');

function submitForm(
  values: ReadingFormValues,
  units: DisplayUnits,
  savedReading: VitalReading | null,
) {
  const getCurrentTime = () => Date.parse(NOW.at);
  const { data, error } = createReadingFormSchema({
    savedReading,
    units,
    getCurrentTime,
  }).safeParse(values);
  const errors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
  return { reading: data, errors };
}

function addReading(type: VitalType, changes: Partial<ReadingFormValues>, units = METRIC) {
  return submitForm({ ...createBlankFormValues(type, NOW), ...changes }, units, null);
}

function editReading(saved: VitalReading, changes: Partial<ReadingFormValues>, units = METRIC) {
  return submitForm({ ...toReadingFormValues(saved, units), ...changes }, units, saved);
}

describe('a new reading', () => {
  test.each(['72,5', '72.5'])('stores the weight %s as 72.5 kg', (weight) => {
    expect(addReading('weight', { weight }).reading).toMatchObject({ value1: 72.5, unit: 'kg' });
  });

  test.each(['7,2,5', '', '-70', '19.9', '400.1'])('refuses the weight "%s"', (weight) => {
    expect(addReading('weight', { weight }).errors).toEqual({
      weight: 'Enter a number from 20 to 400 kg.',
    });
  });

  test('refuses 44 lb, and gives the range in lb', () => {
    expect(addReading('weight', { weight: '44' }, IMPERIAL).errors).toEqual({
      weight: 'Enter a number from 44.1 to 881.8 lb.',
    });
  });

  test.each([
    ['weight', '44.1'],
    ['weight', '881.8'],
    ['glucose', '18'],
    ['glucose', '720'],
  ] as const)('accepts the stated bound of %s, %s, in a converted unit', (type, text) => {
    expect(addReading(type, { [type]: text }, IMPERIAL).errors).toEqual({});
  });

  test('stores glucose in mmol/L', () => {
    expect(addReading('glucose', { glucose: '90' }, IMPERIAL).reading).toMatchObject({
      value1: 5,
      unit: 'mmol/L',
    });
  });

  test.each(['90', '120'])(
    'refuses a systolic pressure of 90 with a diastolic of %s',
    (diastolic) => {
      expect(addReading('bp', { bp: '90', diastolic }).errors).toEqual({
        bp: 'Systolic has to be higher than diastolic.',
      });
    },
  );

  test('gives each pressure its own range', () => {
    expect(addReading('bp', { bp: '261', diastolic: '29' }).errors).toEqual({
      bp: 'Enter a whole number from 60 to 260 mmHg.',
      diastolic: 'Enter a whole number from 30 to 160 mmHg.',
    });
  });

  test('refuses a fractional heart rate', () => {
    expect(addReading('hr', { hr: '61.5' }).errors).toEqual({
      hr: 'Enter a whole number from 25 to 250 bpm.',
    });
  });

  test('ignores text that was typed for another type', () => {
    const { reading } = addReading('hr', { hr: '61', weight: 'x', diastolic: '80' });

    expect(reading).toEqual(createVitalReading('hr', 61, NOW));
  });

  test('refuses a time in the future', () => {
    const instant = { ...NOW, at: '2027-01-12T12:01:00.000Z' };

    expect(addReading('hr', { hr: '61', instant }).errors).toEqual({
      instant: "That time hasn't happened yet.",
    });
  });
});

describe('an edit', () => {
  test.each([
    ['weight', '180', '180.0'],
    ['glucose', '100', '100'],
  ] as const)('shows the %s %s unchanged after two more saves', (type, text, expectedText) => {
    const first = addReading(type, { [type]: text }, IMPERIAL).reading!;

    const second = editReading(first, {}, IMPERIAL).reading!;
    const third = editReading(second, {}, IMPERIAL).reading!;

    expect(toReadingFormValues(third, IMPERIAL)[type]).toBe(expectedText);
  });

  test('keeps a value that was logged in another unit exactly', () => {
    const saved = createVitalReading('glucose', 100 / 18);

    expect(editReading(saved, {}, METRIC).reading).toEqual(saved);
  });

  test('keeps an estimate as one when only its context changes', () => {
    const saved = createVitalReading('hr', 68, { source: 'camera' });

    expect(editReading(saved, { context: 'resting' }).reading?.source).toBe('camera');
  });

  test('makes an estimate manual when its value is typed over', () => {
    const saved = createVitalReading('hr', 68, { source: 'camera' });

    expect(editReading(saved, { hr: '72' }).reading?.source).toBe('manual');
  });
});
