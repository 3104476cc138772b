import { parseSignInToken } from './sign-in-link';

it.each(['https://api.example.com/sign-in#token=aZ09_-', 'dayleaf://sign-in#token=aZ09_-'])(
  'reads the token of %s',
  (url) => {
    expect(parseSignInToken(url)).toBe('aZ09_-');
  },
);

it.each([
  'dayleaf://sign-in',
  'dayleaf://sign-in#token=',
  'dayleaf://sign-in?token=abc',
  'dayleaf://sign-in#token=a%20b',
])('finds no token in %s', (url) => {
  expect(parseSignInToken(url)).toBeNull();
});
