import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it('releases one lock and leaves another active', () => {
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();
  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();

  releaseFirstLock();

  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

it('handles the rejection of an app without a current activity', () => {
  const rejection = Promise.reject(new Error('The current activity is no longer available'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(deactivateKeepAwake).mockReturnValueOnce(rejection);

  keepAwake.acquireLock()();

  expect(catchRejection).toHaveBeenCalled();
});
