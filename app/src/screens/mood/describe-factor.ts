import type { MoodFactor } from '@/modules';

import type { AnalyzedFactor } from './analyze-mood';
import { getTagIcon } from './tag-icons';

const PHRASE_BY_TAG_NAME = new Map([
  ['Outdoors', 'outdoors'],
  ['Work', 'at work'],
  ['Friends', 'with friends'],
  ['Exercise', 'with exercise'],
  ['Coffee', 'with coffee'],
  ['Family', 'with family'],
]);

export function describeFactor(
  factor: AnalyzedFactor,
): Pick<MoodFactor, 'phrase' | 'icon' | 'color'> {
  if (!('tag' in factor)) return factor;
  const { name, icon } = factor.tag;
  const phrase = PHRASE_BY_TAG_NAME.get(name) ?? `tagged “${name}”`;
  return { phrase, icon: getTagIcon(icon), color: 'accent' };
}
