import type { DoseStatus } from '@/lib/medications/doses';

export const DOSE_STATUS_LABELS: Record<DoseStatus, string> = {
  upcoming: 'Later',
  due: 'Due',
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
};

export function formatDoseTitle({ name, dose }: { name: string; dose: string }): string {
  return dose ? `${name}, ${dose}` : name;
}
