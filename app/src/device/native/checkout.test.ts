import { openAuthSessionAsync } from 'expo-web-browser';
import config from '../../../app.config';
import { checkout } from './checkout';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it("opens an ephemeral session that ends at the app's own scheme", async () => {
  await checkout.openPage('https://pay.example.com/1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example.com/1',
    `${config.scheme}://payment`,
    { preferEphemeralSession: true },
  );
});

it('resolves when the member closes the page', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(checkout.openPage('https://pay.example.com/1')).resolves.toBeUndefined();
});
