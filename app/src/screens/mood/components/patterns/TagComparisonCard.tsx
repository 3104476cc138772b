import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import type { TagSummary } from '@/lib/mood/tag-statistics';

import { getTagFactorId } from '../../analyze-mood';
import { useMoodAnalysis } from '../../hooks/useMoodAnalysis';
import type { MoodEntry } from '../../mood-entries';
import { describeRange, MIN_PATTERN_DAY_COUNT } from '../../mood-ranges';
import { ComparisonRows } from './ComparisonRows';

interface TagComparisonCardProps {
  tagKey: string;
  dayCount: number;
  summary: TagSummary<MoodEntry>;
}

/** Renders nothing until the tag has a day on both sides. */
export function TagComparisonCard({ tagKey, dayCount, summary }: TagComparisonCardProps) {
  const patternDayCount = Math.max(dayCount, MIN_PATTERN_DAY_COUNT);
  const { patterns } = useMoodAnalysis(patternDayCount);
  const pattern = patterns.find(({ factor }) => factor === getTagFactorId(tagKey));
  const { withTag, withoutTag } = summary;
  if (withTag.mean === null || withoutTag.mean === null) return null;
  return (
    <Card>
      <CardHeader
        title="Average mood"
        subtitle={
          pattern
            ? `Clearly ${pattern.meanDifference > 0 ? 'brighter' : 'lower'} with this tag over the last ${describeRange(patternDayCount)}. That doesn't show a cause.`
            : 'Any difference here could be chance, or the day of the week.'
        }
      />
      <ComparisonRows
        color="mood"
        comparison={{
          meanWith: withTag.mean,
          meanWithout: withoutTag.mean,
          dayCountWith: withTag.dayCount,
          dayCountWithout: withoutTag.dayCount,
        }}
      />
    </Card>
  );
}
