import { z } from 'zod';

const payloadSchema = z.object({
  kind: z.enum(['consultation_message', 'consultation_closed']),
  resource_id: z.uuid(),
});

/** Returns null for a notification that is not about a consultation. */
export function getPushedConsultationId(data: unknown): string | null {
  return payloadSchema.safeParse(data).data?.resource_id ?? null;
}
