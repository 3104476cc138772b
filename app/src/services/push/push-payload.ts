import { z } from 'zod';

import type { Schemas } from '../api/types';

type NoticeKind = Schemas['UpdateNotice']['kind'];

const RESOURCE_BY_KIND = {
  visit_reminder: 'booking',
  booking_changed: 'booking',
  report_ready: 'booking',
  consultation_message: 'consultation',
  consultation_closed: 'consultation',
} as const satisfies Record<NoticeKind, string>;

const payloadSchema = z.object({
  kind: z.enum(Object.keys(RESOURCE_BY_KIND) as NoticeKind[]),
  resource_id: z.uuid(),
});

interface PushTarget {
  resource: 'booking' | 'consultation';
  id: string;
}

/** Returns what a push from the server is about, or null for any other notification's `data`. */
export function getPushTarget(data: unknown): PushTarget | null {
  const payload = payloadSchema.safeParse(data).data;
  return payload ? { resource: RESOURCE_BY_KIND[payload.kind], id: payload.resource_id } : null;
}
