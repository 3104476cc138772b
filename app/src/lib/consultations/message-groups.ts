import { millisecondsInMinute } from 'date-fns/constants';

import { toCalendarDate } from '../time/calendar';
import type { Message } from './message';

const MAXIMUM_GROUP_GAP_MS = 5 * millisecondsInMinute;

type GroupedMessage = Pick<Message, 'sender' | 'sent_at'>;

export interface GroupPosition {
  /** The yyyy-MM-dd date in the device time zone, on the first message of each day. */
  newDate: string | null;
  startsGroup: boolean;
  endsGroup: boolean;
}

function getSentDate(message: GroupedMessage): string {
  return toCalendarDate(new Date(message.sent_at));
}

function isSameGroup(earlier?: GroupedMessage, later?: GroupedMessage): boolean {
  if (!earlier || !later || earlier.sender !== later.sender) return false;
  const gapMs = Date.parse(later.sent_at) - Date.parse(earlier.sent_at);
  return gapMs <= MAXIMUM_GROUP_GAP_MS && getSentDate(earlier) === getSentDate(later);
}

/** A group is one sender's run of messages on one day, each soon after the one before. */
export function getGroupPosition(
  previous: GroupedMessage | undefined,
  message: GroupedMessage,
  next: GroupedMessage | undefined,
): GroupPosition {
  const date = getSentDate(message);
  return {
    newDate: previous && getSentDate(previous) === date ? null : date,
    startsGroup: !isSameGroup(previous, message),
    endsGroup: !isSameGroup(message, next),
  };
}
