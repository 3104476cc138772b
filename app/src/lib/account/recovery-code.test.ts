import { recoveryCodeSchema } from './recovery-code';

it('ignores case, spaces and hyphens', () => {
  expect(recoveryCodeSchema.parse(' abcde-fghjk mnpqr–23456\n')).toBe('ABCDEFGHJKMNPQR23456');
});

it.each(['', 'ABCDE-FGHJK-MNPQR-2345', 'ABCDE-FGHJK-MNPQR-234567'])('rejects "%s"', (text) => {
  expect(recoveryCodeSchema.safeParse(text).success).toBe(false);
});
