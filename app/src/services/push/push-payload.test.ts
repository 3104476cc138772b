import { getPushTarget } from './push-payload';

const RESOURCE_ID = '11111111-1111-4111-8111-111111111111';

test.each([
  ['consultation_message', 'consultation'],
  ['consultation_closed', 'consultation'],
  ['visit_reminder', 'booking'],
  ['booking_changed', 'booking'],
  ['report_ready', 'booking'],
])('a push of kind %s opens its %s', (kind, resource) => {
  expect(getPushTarget({ kind, resource_id: RESOURCE_ID })).toEqual({ resource, id: RESOURCE_ID });
});

test('a local reminder has no push target', () => {
  expect(getPushTarget({ targets: [] })).toBeNull();
});
