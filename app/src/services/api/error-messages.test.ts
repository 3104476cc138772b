import { StorageWriteError } from '../storage/errors';
import { getErrorMessage } from './error-messages';
import { ApiError } from './errors';

it.each([
  [new ApiError('offline'), "You're offline. Check your connection and try again."],
  [new ApiError('rate_limited', 'Limited', 2461), 'Too many attempts. Try again in 42 min.'],
  [new StorageWriteError(), "Couldn't save on this phone. Free up some space and try again."],
  [new ApiError('code_of_a_newer_server'), 'Something went wrong. Please try again.'],
  [new Error('Internal detail'), 'Something went wrong. Please try again.'],
  [undefined, 'Something went wrong. Please try again.'],
])('words %p for the member', (error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});
