import type { Account, ServerErrorCode, SyncResponse, Schemas } from '@/services/api/types';

export const API_URL = 'https://api.example.com';

export interface RecordedRequest<Body = unknown> {
  route: string;
  token: string | undefined;
  body: Body;
}

/** Returns a Response, or a value to send as JSON. Throwing drops the connection. */
type RouteHandler = (request: RecordedRequest<never>) => unknown;

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'member@example.com',
    role: 'member',
    employer_name: null,
    has_profile: true,
    protection: 'off',
    ...overrides,
  };
}

export function createErrorResponse(status: number, code: ServerErrorCode): Response {
  return createJsonResponse({ code, message: code }, status);
}

/** A reply that applies every pushed change and pulls nothing, unless `overrides` says otherwise. */
export function createSyncReply(
  { cursor, changes }: Schemas['SyncRequest'],
  overrides: Partial<SyncResponse> = {},
): SyncResponse {
  return {
    server_time: new Date().toISOString(),
    database_epoch: 0,
    results: changes.map(() => ({ status: 'applied', code: null, message: null })),
    erasures: [],
    changes: [],
    cursor,
    has_more: false,
    ...overrides,
  };
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

/** A `fetch` that records requests and gives scripted replies. It holds none of the server's rules. */
export function createScriptedApi() {
  const requests: RecordedRequest[] = [];
  const queriesByRoute = new Map<string, string[]>();
  const handlers = new Map<string, RouteHandler>([
    ['POST /sync', ({ body }) => createSyncReply(body)],
  ]);

  return {
    /** `route` is a method and a path, such as 'GET /account'. */
    setHandler: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
    listQueries: (route: string) => queriesByRoute.get(route) ?? [],
    listRequests: (route: string) => requests.filter((request) => request.route === route),
    async fetch(request: Request): Promise<Response> {
      const text = await request.text();
      const recorded = {
        route: `${request.method} ${new URL(request.url).pathname}`,
        token: request.headers.get('Authorization')?.replace('Bearer ', ''),
        body: (text ? JSON.parse(text) : undefined) as never,
      };
      requests.push(recorded);
      const queries = queriesByRoute.get(recorded.route) ?? [];
      queriesByRoute.set(recorded.route, [...queries, new URL(request.url).search]);
      const handler = handlers.get(recorded.route);
      if (!handler) return createErrorResponse(404, 'not_found');
      const reply = await handler(recorded);
      if (reply === undefined) return new Response(null, { status: 204 });
      return reply instanceof Response ? reply : createJsonResponse(reply);
    },
  };
}
