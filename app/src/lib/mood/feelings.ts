const FEELINGS_BY_SCORE: Record<number, string[]> = {
  1: ['Overwhelmed', 'Exhausted', 'Hopeless', 'Angry', 'Afraid', 'Numb', 'Hurt', 'Ashamed'],
  2: ['Tired', 'Stressed', 'Anxious', 'Lonely', 'Sad', 'Irritable', 'Drained', 'Let down'],
  3: ['Steady', 'Thoughtful', 'Distracted', 'Busy', 'Unsure', 'Bored', 'Restless', 'Sleepy'],
  4: ['Calm', 'Content', 'Hopeful', 'Grateful', 'Rested', 'Focused', 'Relieved', 'Connected'],
  5: ['Joyful', 'Energised', 'Proud', 'Excited', 'Loved', 'Inspired', 'Playful', 'At peace'],
};

/** Lists `selectedFeelings`, then the other words that suit `score`. */
export function listFeelings(score: number, selectedFeelings: readonly string[]): string[] {
  return [...new Set([...selectedFeelings, ...(FEELINGS_BY_SCORE[score] ?? [])])];
}
