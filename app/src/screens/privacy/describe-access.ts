import type { Schemas } from '@/services/api/types';

export type AccessRecord = Schemas['AccessRecordSummary'];

const ACTORS: Record<AccessRecord['staff_role'], string> = {
  lab_operator: 'The lab',
  professional: 'A professional',
  member: 'Staff',
};

const RESOURCES: Record<AccessRecord['resource'], string> = {
  booking: 'a booking',
  report: 'a report',
  consultation: 'a conversation',
};

/** Returns a sentence such as "The lab opened a booking". */
export function describeAccess({ staff_role: role, action, resource }: AccessRecord): string {
  return `${ACTORS[role]} ${action} ${RESOURCES[resource]}`;
}
