import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatCount } from '../numbers/format';
import type { Consultation, Party } from './message';

export function describeLastMessage({ last_message }: Consultation, viewer: Party): string {
  if (!last_message) return 'No messages yet';
  if (last_message.kind === 'withdrawn_summary') return 'Summary withdrawn';
  const prefix = last_message.sender === viewer ? 'You: ' : '';
  return prefix + (last_message.body ?? 'Shared a summary');
}

/** Returns "Just now", "12 min", "3 h" or "2 days". `now` is in epoch milliseconds. */
export function formatWaitingTime(waitingSince: string, now: number): string {
  const minutes = Math.ceil((now - Date.parse(waitingSince)) / millisecondsInMinute);
  if (minutes < 1) return 'Just now';
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} h`;
  return formatCount(Math.floor(minutes / minutesInDay), 'day');
}

export function describeClosing(consultation: Consultation, viewer: Party): string {
  const { name } = consultation.professional;
  switch (consultation.close_reason) {
    case 'professional_left':
      return `${name} is no longer on Dayleaf.`;
    case 'member_left':
      return viewer === 'member'
        ? 'It was closed when you asked to delete your account.'
        : 'The member has left Dayleaf.';
    default:
      return viewer === 'member' ? `${name} closed it.` : 'You closed it.';
  }
}
