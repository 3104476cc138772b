import { emailSchema } from './email';

it('trims and lower-cases an address', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
});

it.each(["o'neil+health@mail.example.co.uk", 'name@bücher.example'])('accepts %s', (email) => {
  expect(emailSchema.parse(email)).toBe(email);
});

it.each(['name', 'name@example', 'name@example..com', 'name@example.com.', 'name@example.com,'])(
  'rejects %s',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);
