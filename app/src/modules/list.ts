import { calmModule } from '@/screens/calm/module';
import { cycleModule } from '@/screens/cycle/module';
import { medicationsModule } from '@/screens/medications/module';
import { habitsModule } from '@/screens/habits/module';
import { moodModule } from '@/screens/mood/module';
import { movementModule } from '@/screens/movement/module';
import { nutritionModule } from '@/screens/nutrition/module';
import { sleepModule } from '@/screens/sleep/module';
import { vitalsModule } from '@/screens/vitals/module';

import type { TrackingModule } from './types';

/** In the order in which Today, Trends, onboarding and the add sheet show them. */
export const MODULES: TrackingModule[] = [
  moodModule,
  movementModule,
  sleepModule,
  nutritionModule,
  habitsModule,
  vitalsModule,
  calmModule,
  medicationsModule,
  cycleModule,
];
