import { API_URL, createErrorResponse, createScriptedApi } from '../../../test/scripted-api';
import { createApiClient, getData } from './client';

function createClient(overrides = {}) {
  const server = createScriptedApi();
  const api = createApiClient({
    baseUrl: API_URL,
    network: { isConnected: async () => true },
    fetch: server.fetch,
    getToken: () => 'token',
    ...overrides,
  });
  return { api, server };
}

afterEach(() => jest.useRealTimers());

it('sends the session token and returns the reply body', async () => {
  const { api, server } = createClient();
  server.setHandler('GET /account', ({ token }) => ({ token }));

  expect(await getData(api.GET('/account'))).toEqual({ token: 'token' });
});

it("rejects with the server's error code", async () => {
  const { api, server } = createClient();
  server.setHandler('GET /account', () => createErrorResponse(429, 'rate_limited'));

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'rate_limited' });
});

it('reads the delay of a rate limit', async () => {
  const { api, server } = createClient();
  const response = createErrorResponse(429, 'rate_limited');
  response.headers.set('Retry-After', '90');
  server.setHandler('GET /account', () => response);

  await expect(api.GET('/account')).rejects.toMatchObject({ retryAfterSeconds: 90 });
});

it.each([
  [502, 'internal_error'],
  [413, 'request_too_large'],
])("maps a proxy's %i page to %s", async (status, code) => {
  const { api, server } = createClient();
  server.setHandler('GET /account', () => new Response('<html></html>', { status }));

  await expect(api.GET('/account')).rejects.toMatchObject({ code });
});

it('rejects as offline without a request when there is no connection', async () => {
  const { api, server } = createClient({ network: { isConnected: async () => false } });

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'offline' });
  expect(server.listRequests('GET /account')).toEqual([]);
});

it('rejects as offline after one attempt when the server is unreachable', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const { api } = createClient({ fetch });

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'offline' });
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('rejects as offline when the connection is lost within the reply body', async () => {
  const headers = { 'Content-Type': 'application/json' };
  const { api } = createClient({ fetch: async () => new Response('{"email":"ad', { headers }) });

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'offline' });
});

it('rejects as timeout when no reply arrives within 20 seconds', async () => {
  jest.useFakeTimers();
  const fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const outcome = createClient({ fetch })
    .api.GET('/account')
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});
