import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { IntroCard } from '@/components/IntroCard';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { useRouteParameters } from '@/navigation/hooks';

import { VisibilityGrid } from './components/VisibilityGrid';
import { PARTIES, type PartySection } from './parties';

const STYLE_BY_KIND = {
  visible: { icon: Eye, color: 'nutrition' },
  never: { icon: Lock, color: 'accent' },
  note: { icon: Info, color: 'muted' },
} as const;

export function PartyScreen() {
  const { partyId } = useRouteParameters<'PrivacyParty'>();
  const { title, icon, color, headline, message, visibility, sections } = PARTIES[partyId];
  return (
    <StackLayout title={title}>
      <IntroCard icon={icon} color={color} title={headline} message={message}>
        <VisibilityGrid visibility={visibility} color={color} />
      </IntroCard>
      {sections.map((section) => (
        <SectionCard key={section.kind} {...section} />
      ))}
    </StackLayout>
  );
}

function SectionCard({ title, kind, statements }: PartySection) {
  return (
    <Card>
      <CardHeader title={title} {...STYLE_BY_KIND[kind]} />
      {statements.map((statement) => (
        <View key={statement.title} className="border-t border-separator pt-3">
          <Text className="font-medium">{statement.title}</Text>
          <Text variant="caption">{statement.detail}</Text>
        </View>
      ))}
    </Card>
  );
}
