import { getPushedConsultationId } from './push-payload';

const RESOURCE_ID = '11111111-1111-4111-8111-111111111111';

test.each([
  ['consultation_message', RESOURCE_ID],
  ['consultation_closed', RESOURCE_ID],
  ['report_ready', null],
])('a push of kind %s opens the thread %s', (kind, expected) => {
  expect(getPushedConsultationId({ kind, resource_id: RESOURCE_ID })).toBe(expected);
});
