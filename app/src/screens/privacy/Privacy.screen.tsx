import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { IntroCard } from '@/components/IntroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { DataRows } from '@/components/privacy/DataRows';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { AccessRows } from './components/AccessRows';
import { PhoneSettings } from './components/PhoneSettings';
import { PARTIES, type PartyId } from './parties';

const MEMBER_PARTY_IDS: PartyId[] = ['employer', 'lab', 'professionals', 'dayleaf'];
const STAFF_PARTY_IDS: PartyId[] = ['dayleaf'];

export function PrivacyScreen() {
  const navigation = useAppNavigation();
  const { role, employer_name: employerName } = useAccount();
  const isMember = role === 'member';
  const employerNote = employerName ? ' If you leave your employer, you keep everything.' : '';
  return (
    <StackLayout title="Privacy">
      <IntroCard
        icon={ShieldCheck}
        title="Your records stay with you"
        message={`They are never sold or used for advertising.${employerNote}`}
      />
      <SectionHeader isSmall title="Who can see what" />
      <ListGroup>
        {(isMember ? MEMBER_PARTY_IDS : STAFF_PARTY_IDS).map((partyId) => {
          const { title, summary, icon, color } = PARTIES[partyId];
          return (
            <ListRow
              key={partyId}
              icon={icon}
              color={color}
              title={title}
              subtitle={summary}
              onPress={() => navigation.navigate('PrivacyParty', { partyId })}
            />
          );
        })}
      </ListGroup>
      <SectionHeader isSmall title="On this phone" />
      <PhoneSettings />
      <SectionHeader isSmall title="Your account" />
      <AccessRows />
      <SectionHeader isSmall title="Your data" />
      <DataRows />
    </StackLayout>
  );
}
