import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { NotificationResponse } from '@/device/notifications';
import { getCheckId } from '@/lib/habits/habit';
import { getDoseId, toDoseLog } from '@/lib/medications/doses';
import { type ReminderTarget, reminderTargetSchema } from '@/lib/reminders/types';
import { toCalendarDate } from '@/lib/time/calendar';
import { getWallClockInstant } from '@/lib/time/local-time';

import type { RecordStore } from '../records/record-store';

const HALF_DAY_MS = millisecondsInDay / 2;

const responseDataSchema = z.object({ targets: z.array(reminderTargetSchema) });

export function getResponseTargets({ data }: NotificationResponse): ReminderTarget[] {
  return responseDataSchema.safeParse(data).data?.targets ?? [];
}

/** Android may deliver late, so a repeating reminder is for the occurrence nearest its delivery. */
function getTargetDate({ date, time }: ReminderTarget, deliveredAt: number): string {
  if (date) return date;
  const deliveryDate = toCalendarDate(new Date(deliveredAt));
  const isForPreviousDay = getWallClockInstant(deliveryDate, time) - deliveredAt > HALF_DAY_MS;
  return isForPreviousDay ? toCalendarDate(new Date(deliveredAt - HALF_DAY_MS)) : deliveryDate;
}

/** Applies a notification's button. A marked dose keeps its mark. Returns whether it saved. */
export function applyReminderResponse(
  records: RecordStore,
  response: NotificationResponse,
): boolean {
  const { action, deliveredAt } = response;
  let hasSaved = false;
  for (const target of getResponseTargets(response)) {
    const { kind, id, time } = target;
    const date = getTargetDate(target, deliveredAt);
    if (kind === 'habit' && action === 'done' && records.get('habit', id)) {
      records.save('habit_check', getCheckId(id, date), { habit_id: id, date });
      hasSaved = true;
    }
    if (kind === 'medication' && (action === 'taken' || action === 'skipped')) {
      const doseId = getDoseId(id, date, time);
      if (!records.get('medication', id) || records.get('dose_log', doseId)) continue;
      records.save('dose_log', doseId, toDoseLog({ medicationId: id, date, time }, action));
      hasSaved = true;
    }
  }
  return hasSaved;
}
