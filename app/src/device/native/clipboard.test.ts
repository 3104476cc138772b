import { setStringAsync } from 'expo-clipboard';
import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes the text to the system clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboard.copyText('ABCDE');

  expect(setStringAsync).toHaveBeenCalledWith('ABCDE');
});

it('rejects when the write is refused', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(clipboard.copyText('ABCDE')).rejects.toThrow('returned false');
});
