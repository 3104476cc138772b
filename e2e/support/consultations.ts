import { randomBytes } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '@/services/api/types';
import { callDevRoute, createEmailAddress } from './api';
import { pressButton } from './screen';
import { createMember, signIn, type NewMemberOptions } from './sign-in';

export interface ArrangedMessage {
  sender: 'member' | 'professional';
  content: string;
  minutes_ago?: number;
}

export type TestProfessional = Schemas['Professional'] & { email: string };

interface ThreadOptions {
  messages?: ArrangedMessage[];
  is_closed?: boolean;
}

/** All tests share one directory, so the default name is unique. */
export async function createProfessional(
  listing: Partial<Schemas['Professional']> = {},
): Promise<TestProfessional> {
  const email = createEmailAddress();
  const name = `Coach ${randomBytes(3).toString('hex')}`;
  const response = await callDevRoute('/professionals', { email, name, ...listing });
  return { ...((await response.json()) as Schemas['Professional']), email };
}

/** Resolves to the new thread's id. */
export async function arrangeThread(
  email: string,
  professional: { id: string },
  options: ThreadOptions = {},
): Promise<string> {
  const body = { email, professional_id: professional.id, ...options };
  const response = await callDevRoute('/consultations', body);
  return ((await response.json()) as { id: string }).id;
}

interface MemberThreadOptions extends ThreadOptions {
  member?: NewMemberOptions;
  listing?: Partial<Schemas['Professional']>;
}

/** Signs `page` in as a new member, on the Care tab, with one thread. */
export async function signInWithThread(
  page: Page,
  { member, listing, ...thread }: MemberThreadOptions = {},
) {
  const professional = await createProfessional(listing);
  const email = await createMember(member);
  const consultationId = await arrangeThread(email, professional, thread);
  await signIn(page, email);
  await pressButton(page, 'Care');
  return { email, professional, consultationId };
}

export function getConversationRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function openConversation(page: Page, name: string): Promise<void> {
  await getConversationRow(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export function getMessageLog(page: Page): Locator {
  return page.getByRole('log', { name: 'Messages' });
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}
