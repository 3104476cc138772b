import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '@/device/network';
import { parseJson } from '@/lib/json/parse-json';
import { ApiError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Every call rejects with an ApiError instead of resolving with `error`. None is retried. */
export type ApiClient = Client<paths>;

export type Fetch = (request: Request, init: RequestInit) => Promise<Response>;

export interface ApiClientOptions {
  baseUrl: string;
  network: Pick<Network, 'isConnected'>;
  fetch?: Fetch;
  timeoutMs?: number;
  getToken: () => string | null;
  /** Receives each 401 reply to a request that carried `token`. */
  onUnauthorized?: (error: ApiError, token: string) => void;
}

export async function readError(response: Response): Promise<ApiError> {
  const body = parseJson(await response.text()) as Partial<Schemas['ErrorResponse']> | undefined;
  if (typeof body?.code === 'string') {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
    return new ApiError(body.code, body.message, retryAfterSeconds);
  }
  // A proxy in front of the server replies without a code.
  const code = response.status === 413 ? 'request_too_large' : 'internal_error';
  return new ApiError(code, `HTTP status ${response.status}`);
}

/** Reads a JSON body here, so that the timeout and the error mapping cover its download. */
async function bufferJsonBody(response: Response): Promise<Response> {
  const isJson = response.headers.get('Content-Type')?.includes('application/json');
  if (!isJson || response.status === 204) return response;
  const { status, headers } = response;
  const text = await response.text();
  // On Android, expo/fetch resolves with the received part when a download fails or is aborted.
  if (response.ok && parseJson(text) === undefined) throw new Error('The JSON body is incomplete');
  return new Response(text, { status, headers });
}

async function sendRequest(request: Request, options: ApiClientOptions): Promise<Response> {
  const { fetch = globalThis.fetch, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  if (request.signal.aborted) throw new Error('The request was aborted');
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await bufferJsonBody(await fetch(request, { signal: controller.signal }));
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function fetchOrThrow(request: Request): Promise<Response> {
    // Read before the first await, so that a request never carries a later account's token.
    const token = options.getToken();
    if (token !== null) request.headers.set('Authorization', `Bearer ${token}`);
    if (!(await options.network.isConnected())) throw new ApiError('offline');

    const response = await sendRequest(request, options);
    if (response.ok) return response;
    const error = await readError(response);
    if (response.status === 401 && token !== null) options.onUnauthorized?.(error, token);
    throw error;
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: fetchOrThrow });
}

/** Resolves to a call's reply body: `await getData(api.GET('/account'))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ApiError('internal_error', 'The reply has no body');
  return data;
}
