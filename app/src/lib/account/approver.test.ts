import { findApprover } from './approver';

const NOW = Date.parse('2027-01-15T12:00:00Z');
const CURRENT_DEVICE = { is_current: true, renewed_at: '2027-01-15T12:00:00Z' };

it('does not count the current device', () => {
  expect(findApprover([CURRENT_DEVICE], NOW)).toBeUndefined();
});

it('finds another device that was used 14 days ago', () => {
  const otherDevice = { is_current: false, renewed_at: '2027-01-01T12:00:00Z' };

  expect(findApprover([CURRENT_DEVICE, otherDevice], NOW)).toBe(otherDevice);
});

it('does not count a device that has been idle for longer', () => {
  const otherDevice = { is_current: false, renewed_at: '2027-01-01T11:59:59Z' };

  expect(findApprover([CURRENT_DEVICE, otherDevice], NOW)).toBeUndefined();
});
