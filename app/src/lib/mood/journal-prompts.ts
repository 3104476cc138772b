const LOW_PROMPTS = [
  'What feels heaviest right now?',
  'What would you say to a friend who felt this way?',
  'What is one small thing that could make the next hour easier?',
];
const HIGH_PROMPTS = [
  'What went well, and what part did you play in it?',
  'Which moment would you like to remember?',
  'Who or what are you grateful for?',
];
const GENERAL_PROMPTS = [
  'What is on your mind?',
  'What gave you energy today, and what took it?',
  'How does your body feel right now?',
  'What do you need more of this week?',
  'What are you looking forward to?',
];

/** Lists the prompts that suit `score` first. */
export function listJournalPrompts(score: number | null): string[] {
  if (score === null || score === 3) return GENERAL_PROMPTS;
  return [...(score < 3 ? LOW_PROMPTS : HIGH_PROMPTS), ...GENERAL_PROMPTS];
}

export function appendPrompt(journal: string, prompt: string): string {
  return journal.trim() === '' ? `${prompt}\n` : `${journal.trimEnd()}\n\n${prompt}\n`;
}
