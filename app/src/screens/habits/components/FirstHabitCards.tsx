import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PhoneOff from 'lucide-react-native/icons/phone-off';

import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/hooks';

const SUGGESTIONS = [
  { name: 'Stretch for five minutes', icon: PersonStanding },
  { name: 'Take a walk', icon: Footprints },
  { name: 'Read ten pages', icon: BookOpen },
  { name: 'No phone in bed', icon: PhoneOff },
];

export function FirstHabitCards() {
  const navigation = useAppNavigation();
  return (
    <>
      <StateCard
        icon={Flame}
        title="Start with one small thing"
        message="Pick the days that suit you, tick it off, and watch the streak grow."
        action={{ label: 'New habit', onPress: () => navigation.navigate('HabitForm', {}) }}
      />
      <SectionHeader title="Ideas" />
      <ListGroup>
        {SUGGESTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={name}
            onPress={() => navigation.navigate('HabitForm', { name })}
          />
        ))}
      </ListGroup>
    </>
  );
}
