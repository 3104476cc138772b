import type { ColorName } from '@/components/theme/colors';

const COLORS: ColorName[] = [
  'calm',
  'sleep',
  'accent',
  'movement',
  'cycle',
  'medications',
  'nutrition',
];

/** Specialties are free text, so the colour is a hash of the name. */
export function getSpecialtyColor(specialty: string): ColorName {
  const hash = Array.from(specialty).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COLORS[hash % COLORS.length] ?? 'calm';
}
