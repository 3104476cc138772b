import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Croissant from 'lucide-react-native/icons/croissant';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';

import type { ColorName } from '@/components/theme/colors';
import type { MealType } from '@/lib/nutrition/meals';

export const MEAL_APPEARANCE: Record<MealType, { icon: LucideIcon; color: ColorName }> = {
  breakfast: { icon: Croissant, color: 'mood' },
  lunch: { icon: Sandwich, color: 'accent' },
  dinner: { icon: Soup, color: 'sleep' },
  snack: { icon: Apple, color: 'movement' },
};
