import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { IllustratedCard } from '@/components/IllustratedCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { MoodFace } from '@/components/mood/MoodFace';

import { MoodMosaic } from './MoodMosaic';

const FEATURES = [
  { icon: CalendarDays, title: 'Your year in colour', subtitle: 'A face for every day you log' },
  { icon: NotebookPen, title: 'A private journal', subtitle: 'Write a note, and find it later' },
  { icon: Sparkles, title: 'Patterns', subtitle: 'What goes with your brighter days' },
];

export function FirstCheckInCards() {
  return (
    <>
      <IllustratedCard
        drawing={<MoodMosaic />}
        badge={<MoodFace score={4} size={84} />}
        title="Start with today"
        message="A check-in takes two taps."
      />
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} color="mood" {...feature} />
        ))}
      </ListGroup>
    </>
  );
}
