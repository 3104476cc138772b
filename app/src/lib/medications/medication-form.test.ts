import openApi from '../../../../server/openapi.json';
import { MEDICATION_LIMITS, medicationFormSchema } from './medication-form';

const values = { name: 'Iron', dose: '', times: ['08:00'], start: '2027-01-10', end: null };

test('sorts the times', () => {
  expect(medicationFormSchema.parse({ ...values, times: ['20:00', '08:00'] }).times).toEqual([
    '08:00',
    '20:00',
  ]);
});

test.each([{ times: ['08:00', '08:00'] }, { end: '2027-01-09' }, { name: ' ' }])(
  'rejects %j',
  (changes) => {
    expect(medicationFormSchema.safeParse({ ...values, ...changes }).success).toBe(false);
  },
);

test("the limits equal the server's", () => {
  const { name, dose, times } = openApi.components.schemas.MedicationData.properties;

  expect(MEDICATION_LIMITS).toEqual({
    nameLength: name.maxLength,
    doseLength: dose.maxLength,
    timeCount: times.maxItems,
  });
});
