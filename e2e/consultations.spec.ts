import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { subHours } from 'date-fns';
import { createMoodEntry } from '../app/test/mood-entry';
import {
  callDevRoute,
  createEmailAddress,
  expect,
  getApiClient,
  getButton,
  pressButton,
  signIn,
  signInAsNewMember,
  test,
  type TestRecord,
} from './support';
import {
  arrangeThread,
  createProfessional,
  getComposer,
  getConversationRow,
  getMessageLog,
  openConversation,
  sendMessage,
  signInWithThread,
  type ArrangedMessage,
} from './support/consultations';

const QUESTION: ArrangedMessage = { sender: 'member', content: 'I wake at four every night.' };

const MOOD_ENTRY: TestRecord = {
  entity: 'mood_entry',
  data: createMoodEntry({
    score: 4,
    journal: 'A private thought',
    at: subHours(new Date(), 1).toISOString(),
    utc_offset_minutes: -300,
  }),
};

async function postMessage(email: string, consultationId: string, body: string): Promise<void> {
  const client = await getApiClient(email);
  await client.POST('/consultations/{consultation_id}/messages', {
    params: { path: { consultation_id: consultationId } },
    body: { client_id: randomUUID(), body },
  });
}

async function shareMoodSummary(page: Page): Promise<string> {
  await pressButton(page, 'Share a summary');
  await page.getByRole('checkbox', { name: 'Mood' }).click();
  const preview = await page.getByRole('group', { name: 'Summary' }).textContent();
  await pressButton(page, 'Send summary');
  return preview!;
}

test(
  "a professional's reply appears without a refresh",
  { tag: '@acceptance-12' },
  async ({ page, openPhone }) => {
    const { professional } = await signInWithThread(page);
    await openConversation(page, professional.name);
    await sendMessage(page, 'I wake at four every night.');
    const professionalPage = await openPhone();
    await signIn(professionalPage, professional.email);
    await openConversation(professionalPage, 'Member');
    await expect(getMessageLog(professionalPage)).toContainText('I wake at four every night.');

    await sendMessage(professionalPage, 'When do you go to bed?');

    await expect(getMessageLog(page).getByText('When do you go to bed?')).toBeInViewport();
  },
);

test('a member starts a thread after the emergency note', async ({ page }) => {
  const professional = await createProfessional();
  await signInAsNewMember(page);
  await pressButton(page, 'Care');
  await pressButton(page, 'Find a professional');
  await page.getByRole('button', { name: professional.name }).click();
  await expect(page.getByRole('dialog')).toContainText('not for emergencies');

  await pressButton(page, 'Start a conversation');
  await sendMessage(page, 'Hello');

  await expect(getMessageLog(page)).toContainText(/HelloSent \d/);
});

test('a reply counts as unread until the thread is opened', async ({ page }) => {
  const { professional, consultationId } = await signInWithThread(page, { messages: [QUESTION] });
  await postMessage(professional.email, consultationId, 'When do you go to bed?');
  await expect(getConversationRow(page, professional.name)).toHaveAccessibleName(/1 unread/);
  await expect(getButton(page, 'Care')).toHaveText('1Care');

  await openConversation(page, professional.name);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Care')).toHaveText('Care');
});

test('a message written offline fails at once, and a retry sends it', async ({ page }) => {
  const { professional } = await signInWithThread(page);
  await openConversation(page, professional.name);
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. Messages need a connection.")).toBeVisible();
  await sendMessage(page, 'Hello');
  await expect(getMessageLog(page)).toContainText('Not sent. You were offline.');

  await page.context().setOffline(false);
  await pressButton(page, 'Retry');

  await expect(getMessageLog(page)).toContainText(/HelloSent \d/);
});

test('replies that were missed while offline arrive after reconnecting', async ({ page }) => {
  const { professional, consultationId } = await signInWithThread(page, { messages: [QUESTION] });
  await openConversation(page, professional.name);
  await page.context().setOffline(true);
  await postMessage(professional.email, consultationId, 'Reply 1');
  await postMessage(professional.email, consultationId, 'Reply 2');

  await page.context().setOffline(false);

  await expect(getMessageLog(page).getByText(/^Reply/)).toHaveText(['Reply 1', 'Reply 2']);
});

test('a draft outlives a restart', async ({ page }) => {
  const { professional } = await signInWithThread(page);
  await openConversation(page, professional.name);
  await getComposer(page).fill('Half a thought');

  await page.reload();
  await pressButton(page, 'Care');
  await openConversation(page, professional.name);

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a long thread opens at its end, and scrolls back to its start', async ({ page }) => {
  const messages = Array.from({ length: 120 }, (_, index) => ({
    ...QUESTION,
    content: `Note ${index + 1}`,
  }));
  const { professional } = await signInWithThread(page, { messages });
  await openConversation(page, professional.name);
  const log = getMessageLog(page);
  await expect(log.getByText('Note 120')).toBeInViewport();

  await log.hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(log.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('the professional sees the previewed summary until it is withdrawn', async ({
  page,
  openPhone,
}) => {
  const { professional } = await signInWithThread(page, { member: { records: [MOOD_ENTRY] } });
  await openConversation(page, professional.name);
  const preview = await shareMoodSummary(page);
  const professionalPage = await openPhone();
  await signIn(professionalPage, professional.email);
  await openConversation(professionalPage, 'Member');
  expect(preview).toContain('Average score4.0 of 5');
  await expect(professionalPage.getByRole('group', { name: 'Summary' })).toHaveText(preview);

  await pressButton(page, 'Withdraw summary');
  await pressButton(page, 'Withdraw');

  await expect(getMessageLog(professionalPage)).toContainText('This summary was withdrawn');
  await expect(professionalPage.getByRole('group', { name: 'Summary' })).toHaveCount(0);
});

test('closing a thread makes it read-only for the member', async ({ page, openPhone }) => {
  const { professional } = await signInWithThread(page, { messages: [QUESTION] });
  await openConversation(page, professional.name);
  const professionalPage = await openPhone();
  await signIn(professionalPage, professional.email);
  await openConversation(professionalPage, 'Member');

  await pressButton(professionalPage, 'Close conversation');
  await pressButton(professionalPage, 'Close it');

  await expect(page.getByText(`${professional.name} closed it.`)).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);
});

test("a revoked professional's thread is closed with a notice", async ({ page }) => {
  const { professional } = await signInWithThread(page, { messages: [QUESTION] });
  await callDevRoute('/professionals/revoke', { email: professional.email });
  await page.reload();

  await pressButton(page, 'A conversation was closed.');

  await expect(page.getByText(`${professional.name} is no longer on Dayleaf.`)).toBeVisible();
});

test('a long link does not push the unread count out of its row', async ({ page, email }) => {
  const professional = await createProfessional();
  const content = `See ${'x'.repeat(120)}`;
  await arrangeThread(email, professional, { messages: [{ sender: 'member', content }] });

  await signIn(page, professional.email);

  const row = getButton(page, /1 unread, .*See x/);
  expect(await row.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('the inbox lists the longest wait first, and closed threads apart', async ({ page }) => {
  const professional = await createProfessional();
  for (const [content, minutes_ago] of [
    ['Recent', 5],
    ['Oldest', 200],
    ['Finished', 900],
  ] as const) {
    await arrangeThread(createEmailAddress(), professional, {
      messages: [{ sender: 'member', content, minutes_ago }],
      is_closed: content === 'Finished',
    });
  }
  const previews = page.getByText(/^(Recent|Oldest|Finished)$/);

  await signIn(page, professional.email);

  await expect(previews).toHaveText(['Oldest', 'Recent']);
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(previews).toHaveText(['Finished']);
});

test('a professional who turns availability off is listed as unavailable', async ({
  page,
  email,
}) => {
  const professional = await createProfessional();
  const memberClient = await getApiClient(email);
  await signIn(page, professional.email);

  await page.getByRole('switch', { name: /^Available/ }).click();

  await expect
    .poll(async () => (await memberClient.GET('/professionals')).data)
    .toContainEqual(expect.objectContaining({ id: professional.id, available: false }));
});
