import openApi from '../../../../server/openapi.json';
import { MAX_TEST_COUNT } from './catalogue';
import * as forms from './forms';

const { BookingRequest, CancelRequest, Contact } = openApi.components.schemas;
const CONTACT = { name: 'Member', address: '14 Example Street', address_details: '' };

it('has the limits of the server', () => {
  expect({
    ...BookingRequest.properties,
    ...CancelRequest.properties,
    ...Contact.properties,
  }).toMatchObject({
    test_ids: { maxItems: MAX_TEST_COUNT },
    reason: { enum: forms.CANCEL_REASONS },
    note: { anyOf: [{ maxLength: forms.MAX_CANCEL_NOTE_LENGTH }, {}] },
    name: { maxLength: forms.MAX_CONTACT_NAME_LENGTH },
    address: { maxLength: forms.MAX_ADDRESS_LENGTH },
    address_details: { maxLength: forms.MAX_ADDRESS_LENGTH },
    phone: { maxLength: forms.MAX_PHONE_LENGTH, pattern: forms.PHONE_PATTERN.source },
  });
});

it.each([
  [' +1 (202) 555-0142 ', true],
  ['1234', false],
  ['call me', false],
])('validates the phone number %p as %p', (phone, isValid) => {
  expect(forms.contactFormSchema.safeParse({ ...CONTACT, phone }).success).toBe(isValid);
});

it('accepts a phone number with the invisible characters of a contacts app', () => {
  const phone = '\u202a+1\u00a0(202)\u00a0555\u20110142\u202c';

  expect(forms.contactFormSchema.parse({ ...CONTACT, phone }).phone).toBe('+1 (202) 555-0142');
});

it('requires a note for the reason other', () => {
  const { error } = forms.cancelFormSchema.safeParse({ reason: 'other', note: '  ' });

  expect(error.issues).toMatchObject([{ path: ['note'], message: 'Tell us the reason.' }]);
});

it('drops a note that was typed before a listed reason was chosen', () => {
  expect(forms.cancelFormSchema.parse({ reason: 'travel', note: 'private' })).toEqual({
    reason: 'travel',
    note: null,
  });
});
