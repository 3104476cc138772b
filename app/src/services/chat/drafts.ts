import { z } from 'zod';
import { defineAccountValue, type ValueKey, type ValueStore } from '../storage/value-store';

const DRAFT_NAME_PREFIX = 'chat/draft/';

export function getChatDraftKey(consultationId: string): ValueKey<'account', string> {
  return defineAccountValue(`${DRAFT_NAME_PREFIX}${consultationId}`, z.string());
}

export function hasChatDraft(values: ValueStore<'account'>): boolean {
  return values.hasPrefix(DRAFT_NAME_PREFIX);
}
