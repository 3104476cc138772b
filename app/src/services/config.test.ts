import { parseConfig } from './config';

it('removes the trailing slash of the API address', () => {
  const config = parseConfig({ apiUrl: 'https://api.example.com/' }, { allowsCleartext: false });

  expect(config.apiUrl).toBe('https://api.example.com');
});

it('accepts a cleartext address in a development build', () => {
  const config = parseConfig({ apiUrl: 'http://127.0.0.1:8000' }, { allowsCleartext: true });

  expect(config.apiUrl).toBe('http://127.0.0.1:8000');
});

it.each(['http://api.example.com', 'api.example.com', '', undefined])(
  'refuses the API address %p in a release build',
  (apiUrl) => {
    expect(() => parseConfig({ apiUrl }, { allowsCleartext: false })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  },
);
