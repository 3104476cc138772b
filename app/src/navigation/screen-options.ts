import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RouteDefinition } from './types';

type Presentation = NonNullable<RouteDefinition['presentation']>;

const OPTIONS_BY_PRESENTATION: Record<Presentation, NativeStackNavigationOptions> = {
  // iOS 26 would otherwise take a drag across a chart or a slider for a swipe back.
  screen: { fullScreenGestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    animationDuration: 180,
    contentStyle: { backgroundColor: 'transparent' },
  },
  'full-screen': { presentation: 'fullScreenModal' },
};

/** `presentations` are those of the open routes, from the bottom of the stack up to this one. */
export function getScreenOptions(presentations: Presentation[]): NativeStackNavigationOptions {
  const presentation = presentations.at(-1) ?? 'screen';
  // Above a modal, iOS would show a screen as a page sheet, whose top gap shifts keyboard offsets.
  const isAboveModal =
    presentation === 'screen' && presentations.some((other) => other !== 'screen');
  return OPTIONS_BY_PRESENTATION[isAboveModal ? 'full-screen' : presentation];
}
