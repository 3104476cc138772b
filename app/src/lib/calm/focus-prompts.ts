export interface FocusPrompt {
  title: string;
  text: string;
}

const FOCUS_PROMPTS = [
  {
    title: 'Arrive',
    text: 'Feel where your body meets the chair or the floor. Let it take your whole weight.',
  },
  {
    title: 'Follow the breath',
    text: 'Notice one breath from start to finish, then the next. When you drift, begin again.',
  },
  {
    title: 'Listen',
    text: 'Find the nearest sound, then the farthest. Let each come and go without naming it.',
  },
  {
    title: 'Head to toe',
    text: 'Move your attention slowly down your body. Where something is tight, give it room.',
  },
  {
    title: 'Let thoughts pass',
    text: 'When a thought arrives, say "thinking" to yourself, and let it carry on without you.',
  },
  {
    title: 'One good thing',
    text: 'Recall a small moment that went well. Stay with where you were and how it felt.',
  },
  {
    title: 'Be on your side',
    text: 'Think of what you would say to a friend having your day. Offer yourself the same words.',
  },
  {
    title: 'Soften',
    text: 'Unclench your jaw, lower your shoulders, open your hands. Check again every few breaths.',
  },
  {
    title: 'Look closely',
    text: 'Rest your eyes on one ordinary object. Notice its edges, its colour, the light on it.',
  },
  {
    title: 'The next thing',
    text: 'Set everything down for now. When the time is up, pick up only one thing.',
  },
] as const satisfies FocusPrompt[];

/** Wraps around, so any non-negative `index` is valid. */
export function getFocusPrompt(index: number): FocusPrompt {
  return FOCUS_PROMPTS[index % FOCUS_PROMPTS.length] ?? FOCUS_PROMPTS[0];
}
