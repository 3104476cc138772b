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

describe('help line', () => {
  const parseHelpLine = (helpLineName?: string, helpLinePhone?: string) =>
    parseConfig(
      { apiUrl: 'https://api.example.com', helpLineName, helpLinePhone },
      { allowsCleartext: false },
    ).helpLine;

  it('is read from its name and phone number', () => {
    expect(parseHelpLine('Support', '116 123')).toEqual({
      name: 'Support',
      phoneNumber: '116 123',
    });
  });

  it('is optional', () => {
    expect(parseHelpLine()).toBeUndefined();
  });

  it.each([
    ['Support', undefined],
    [undefined, '988'],
    ['Support', 'call us'],
  ])('refuses the name %p with the phone number %p', (name, phoneNumber) => {
    expect(() => parseHelpLine(name, phoneNumber)).toThrow('EXPO_PUBLIC_HELP_LINE_PHONE');
  });
});
