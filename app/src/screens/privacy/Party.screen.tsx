import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';

import { IntroCard } from '@/components/IntroCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { useRouteParameters } from '@/navigation/hooks';

import { StatementList } from './components/StatementList';
import { PARTIES } from './parties';

const STYLE_BY_KIND = {
  visible: { icon: Eye, color: 'nutrition' },
  never: { icon: Ban, color: 'accent' },
  note: { icon: Info, color: 'muted' },
} as const;

export function PartyScreen() {
  const { partyId } = useRouteParameters<'PrivacyParty'>();
  const { title, icon, color, headline, message, sections } = PARTIES[partyId];
  return (
    <StackLayout title={title}>
      <IntroCard icon={icon} color={color} title={headline} message={message} />
      {sections.map(({ kind, ...section }) => (
        <StatementList key={kind} {...section} {...STYLE_BY_KIND[kind]} />
      ))}
    </StackLayout>
  );
}
