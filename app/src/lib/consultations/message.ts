import type { components } from '@/services/api/schema';

export type Consultation = components['schemas']['Consultation'];
export type Message = components['schemas']['Message'];
export type Party = Message['sender'];
export type Professional = components['schemas']['Professional'];

/** In characters, after trimming. */
export const MAXIMUM_BODY_LENGTH = 4000;

/** Counts code points, as the server does. */
export function measureBody(body: string): number {
  return Array.from(body.trim()).length;
}

/** Returns the name of the party whom `viewer` talks to. */
export function getCounterpartName(consultation: Consultation, viewer: Party): string {
  return viewer === 'member' ? consultation.professional.name : consultation.member_name;
}
