import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';

import type { TrackingModule } from '@/modules';

import { NutritionTiles } from './components/NutritionTiles';
import { NutritionTrendCards } from './components/NutritionTrendCards';
import { listNutritionMoodFactors } from './mood-factors';
import { nutritionRoutes } from './routes';

export const nutritionModule: TrackingModule = {
  id: 'nutrition',
  title: 'Nutrition',
  description: 'Meals, and water against a daily goal',
  icon: Utensils,
  color: 'nutrition',
  entities: ['meal_entry', 'water_entry'],
  routes: nutritionRoutes,
  addActions: [
    { label: 'Water', icon: Droplet, open: (navigation) => navigation.replace('Drink', {}) },
    { label: 'Meal', icon: Utensils, open: (navigation) => navigation.replace('Meal', {}) },
  ],
  TodayTiles: NutritionTiles,
  TrendCards: NutritionTrendCards,
  listMoodFactors: listNutritionMoodFactors,
};
