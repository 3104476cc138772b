import { Card } from '../Card';
import { Text } from '../Text';
import type { MoodScore } from './mood-scores';
import { MoodFaceRow } from './MoodFaceRow';

interface MoodPromptCardProps {
  question: string;
  onSelect: (score: MoodScore) => void;
}

export function MoodPromptCard({ question, onSelect }: MoodPromptCardProps) {
  return (
    <Card glow={{ color: 'mood' }}>
      <Text variant="heading" role="heading">
        {question}
      </Text>
      <MoodFaceRow onSelect={onSelect} />
    </Card>
  );
}
