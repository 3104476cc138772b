import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/services/api/schema';
import { API_URL } from './environment';

type Change = NonNullable<
  paths['/sync']['post']['requestBody']['content']['application/json']['changes']
>[number];

/** A row to push. `id` defaults to a random UUID, and `data: null` deletes the row. */
export type TestRecord<Row = Change> = Row extends Change
  ? Pick<Row, 'entity' | 'data'> & { id?: string }
  : never;

export type ProfileData = NonNullable<Extract<Change, { entity: 'profile' }>['data']>;

export interface OutboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  link: string;
  code: string;
}

const MAX_CHANGES_PER_REQUEST = 2000;

const clientsByEmail = new Map<string, Client<paths>>();

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (!response.ok) {
    const body = await response.text();
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
  }
  return response;
}

const anonymousClient = createClient<paths>({ baseUrl: API_URL, fetch: fetchOrThrow });

/** Calls a route of server/dev, which the OpenAPI file does not describe. A `body` makes it a POST. */
export function callDevRoute(path: string, body?: object): Promise<Response> {
  return fetchOrThrow(
    new Request(`${API_URL}/dev${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  );
}

export function createEmailAddress(): string {
  return `member.${randomBytes(4).toString('hex')}@example.com`;
}

/** Returns the messages sent to `email`, newest first. */
async function readOutbox(email: string): Promise<OutboxMessage[]> {
  const response = await callDevRoute(`/outbox?to=${encodeURIComponent(email)}`);
  return (await response.json()) as OutboxMessage[];
}

/** Returns the newest message to `email`, once there are at least `messageCount`. */
export async function waitForMail(email: string, messageCount = 1): Promise<OutboxMessage> {
  await expect
    .poll(async () => (await readOutbox(email)).length, `messages to ${email}`)
    .toBeGreaterThanOrEqual(messageCount);
  return (await readOutbox(email))[0]!;
}

export async function requestSignInMail(email: string): Promise<OutboxMessage> {
  const previousCount = (await readOutbox(email)).length;
  await anonymousClient.POST('/auth/link', { body: { email } });
  return waitForMail(email, previousCount + 1);
}

/**
 * Returns a typed client that is signed in as `email` on a device of its own, and throws on an error
 * status. The first call creates the account if it is new.
 */
export async function getApiClient(email: string): Promise<Client<paths>> {
  const existingClient = clientsByEmail.get(email);
  if (existingClient) return existingClient;

  const { code } = await requestSignInMail(email);
  const { data } = await anonymousClient.POST('/auth/verify', {
    body: { email, code, device: { id: randomUUID(), name: 'Pixel 9', platform: 'android' } },
  });
  const client = createClient<paths>({
    baseUrl: API_URL,
    fetch: fetchOrThrow,
    headers: { Authorization: `Bearer ${data?.session_token}` },
  });
  clientsByEmail.set(email, client);
  return client;
}

/** Writes `records` through POST /sync. An open page shows them after its next sync or a reload. */
export async function pushRecords(email: string, records: TestRecord[]): Promise<void> {
  const client = await getApiClient(email);
  for (let start = 0; start < records.length; start += MAX_CHANGES_PER_REQUEST) {
    const changes = records
      .slice(start, start + MAX_CHANGES_PER_REQUEST)
      .map((record) => ({ id: randomUUID(), updated_at: new Date().toISOString(), ...record }));
    const { data } = await client.POST('/sync', { body: { cursor: 0, changes } });
    const failures = data?.results.filter(({ status }) => status !== 'applied');
    expect(failures, 'records that POST /sync did not apply').toEqual([]);
  }
}

/** Returns the data of every undeleted `entity` row that the server holds for `email`. */
export async function pullRecords(email: string, entity: Change['entity']): Promise<object[]> {
  const client = await getApiClient(email);
  const rows: object[] = [];
  for (let cursor = 0, hasMore = true; hasMore;) {
    const page = (await client.POST('/sync', { body: { cursor, changes: [] } })).data!;
    for (const change of page.changes) {
      if (change.entity === entity && change.data) rows.push(change.data);
    }
    cursor = page.cursor;
    hasMore = page.has_more;
  }
  return rows;
}
