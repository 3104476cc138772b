import Sparkles from 'lucide-react-native/icons/sparkles';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Text } from '@/components/Text';
import type { MoodPattern } from '@/lib/mood/patterns';
import { useAppNavigation } from '@/navigation/hooks';

import type { AnalyzedFactor, MoodAnalysis } from '../../analyze-mood';
import { describeFactor } from '../../describe-factor';
import { describeRange } from '../../mood-ranges';
import { ComparisonRows } from './ComparisonRows';
import { ShortfallCard } from './ShortfallCard';

export function PatternCards({ analysis, dayCount }: { analysis: MoodAnalysis; dayCount: number }) {
  const { patterns, shortfall, factorById } = analysis;
  if (shortfall) return <ShortfallCard analysis={analysis} shortfall={shortfall} />;
  if (patterns.length === 0) {
    return (
      <Card>
        <CardHeader
          icon={Sparkles}
          color="mood"
          title="No clear pattern yet"
          subtitle={`Nothing in the last ${describeRange(dayCount)} stands out from chance and your usual week. More days can bring out a smaller one.`}
        />
      </Card>
    );
  }
  return (
    <>
      {patterns.map((pattern) => {
        const factor = factorById.get(pattern.factor);
        return (
          factor && (
            <PatternCard key={factor.id} pattern={pattern} factor={factor} dayCount={dayCount} />
          )
        );
      })}
      <Text variant="caption" className="px-4">
        Patterns show what goes together, not why.
      </Text>
    </>
  );
}

interface PatternCardProps {
  pattern: MoodPattern;
  factor: AnalyzedFactor;
  dayCount: number;
}

function PatternCard({ pattern, factor, dayCount }: PatternCardProps) {
  const navigation = useAppNavigation();
  const { phrase, icon, color } = describeFactor(factor);
  return (
    <Card
      onPress={
        'tag' in factor
          ? () => navigation.navigate('MoodTag', { tagKey: factor.tag.key, dayCount })
          : undefined
      }
    >
      <CardHeader
        icon={icon}
        color={color}
        title={`${pattern.meanDifference > 0 ? 'Brighter' : 'Lower'} on days ${phrase}`}
        subtitle={`A clear pattern over the last ${describeRange(dayCount)}`}
      />
      <ComparisonRows comparison={pattern} color={color} />
    </Card>
  );
}
