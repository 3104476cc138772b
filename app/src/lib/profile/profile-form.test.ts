import { createProfileFormSchema } from './profile-form';

const schema = createProfileFormSchema(2027);

test('trims the name and reads the birth year', () => {
  expect(schema.parse({ name: ' Member ', birth_year: '1990 ' })).toEqual({
    name: 'Member',
    birth_year: 1990,
  });
});

test('accepts an empty birth year', () => {
  expect(schema.parse({ name: 'Member', birth_year: '' }).birth_year).toBeNull();
});

test.each(['90', '1899', '2028', '19.9'])('rejects the birth year %s', (birthYear) => {
  const result = schema.safeParse({ name: 'Member', birth_year: birthYear });

  expect(result.error?.issues[0].message).toBe('Enter a year from 1900 to 2027.');
});

test('rejects a name of spaces', () => {
  expect(schema.safeParse({ name: '  ', birth_year: '' }).success).toBe(false);
});
