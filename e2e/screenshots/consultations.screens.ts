import type { Page } from '@playwright/test';
import {
  callDevRoute,
  captureScreen,
  createEmailAddress,
  expect,
  pressButton,
  signIn,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';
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
} from '../support/consultations';

const LISTING = { name: 'Wellness coach' };
const MESSAGES: ArrangedMessage[] = [
  { sender: 'member', content: 'I keep waking at four. Is that normal?', minutes_ago: 1500 },
  { sender: 'professional', content: 'It is very common.', minutes_ago: 1440 },
  { sender: 'professional', content: 'When is your last coffee of the day?', minutes_ago: 1439 },
  { sender: 'member', content: 'Usually around five in the afternoon.', minutes_ago: 12 },
];

test('first conversation', async ({ page }) => {
  await signInAsNewMember(page);
  await pressButton(page, 'Care');
  await expect(page.getByText(/^\d+ available$/)).toBeVisible();
  await captureScreen(page, 'consultations-care-empty');
  await pressButton(page, 'Find a professional');
  await expect(page.getByText('Dietitian')).toBeVisible();
  await captureScreen(page, 'consultations-professionals');
  await pressButton(page, /^Physiotherapist/);
  await captureScreen(page, 'consultations-professional-unavailable');
  await pressButton(page, 'Close');
  await pressButton(page, /^Counsellor/);
  await captureScreen(page, 'consultations-professional');
  await pressButton(page, 'Start a conversation');
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'consultations-chat-empty');
});

test('conversations and a summary', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, 'Care');
  await expect(getConversationRow(page, 'Sleep coach')).toBeVisible();
  await captureScreen(page, 'consultations-care', { fullHeight: true });
  await page
    .getByRole('heading', { name: 'Conversations' })
    .locator('..')
    .getByRole('button')
    .click();
  await captureScreen(page, 'consultations-list');
  await openConversation(page, 'Sleep coach');
  await captureScreen(page, 'consultations-chat');
  await pressButton(page, 'Share a summary');
  await captureScreen(page, 'consultations-summary-empty');
  for (const name of ['Mood', 'Sleep', 'Vitals', 'Activity']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'consultations-summary-preview', { fullHeight: true });
  await page.getByRole('checkbox', { name: 'Vitals' }).click();
  await pressButton(page, 'Send summary');
  await expect(getMessageLog(page).getByText('Steps a day')).toBeInViewport();
  await captureScreen(page, 'consultations-summary-sent');
  const summary = page.getByRole('group', { name: 'Summary' }).filter({ hasText: 'Steps a day' });
  await summary.locator('..').getByRole('button', { name: 'Withdraw summary' }).click();
  await captureScreen(page, 'consultations-summary-withdraw');
  await pressButton(page, 'Withdraw');
  await expect(page.getByText('You withdrew this summary')).toBeVisible();
  await captureScreen(page, 'consultations-summary-withdrawn');
});

test('sending, offline and closed', async ({ page }) => {
  // The socket opens but never becomes ready, so a message stays in its sending state.
  await page.routeWebSocket('**/chat', () => undefined);
  const { professional } = await signInWithThread(page, { listing: LISTING, messages: MESSAGES });
  await openConversation(page, professional.name);
  await sendMessage(page, 'Should I stop at lunchtime?');
  await captureScreen(page, 'consultations-chat-sending');
  await page.context().setOffline(true);
  await getComposer(page).fill(
    'I could also try decaf in the afternoon, if that would help at all.',
  );
  await captureScreen(page, 'consultations-chat-offline');
  await pressButton(page, 'Back');
  await openConversationOffline(page, professional.name);
  await captureScreen(page, 'consultations-chat-unavailable');
  await page.context().setOffline(false);
  await callDevRoute('/professionals/revoke', { email: professional.email });
  await page.reload();
  await expect(page.getByText('A conversation was closed.')).toBeVisible();
  await captureScreen(page, 'consultations-notice');
  await pressButton(page, 'A conversation was closed.');
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await captureScreen(page, 'consultations-chat-closed');
});

async function openConversationOffline(page: Page, name: string): Promise<void> {
  await getConversationRow(page, name).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
}

test('inbox', async ({ page }) => {
  const professional = await createProfessional(LISTING);
  await signIn(page, professional.email);
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'consultations-inbox-empty');
  for (const messageCount of [1, 3, 4]) {
    const messages = MESSAGES.slice(0, messageCount);
    await arrangeThread(createEmailAddress(), professional, { messages });
  }
  await arrangeThread(createEmailAddress(), professional, { messages: MESSAGES, is_closed: true });
  await page.reload();
  await expect(page.getByText('Waiting for you')).toBeVisible();
  await captureScreen(page, 'consultations-inbox');
  await pressButton(page, /around five/);
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'consultations-inbox-chat');
  await pressButton(page, 'Close conversation');
  await captureScreen(page, 'consultations-inbox-close');
  await pressButton(page, 'Close it');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByText('Read-only')).toBeVisible();
  await captureScreen(page, 'consultations-inbox-closed');
});
