import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import { Button } from '@/components/Button';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { RequestError } from '@/components/feedback/RequestError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/hooks';

import { useConsultations } from '../hooks/useConsultations';
import { ConversationRow } from './ConversationRow';
import { DirectoryCard } from './DirectoryCard';

const SHOWN_ROW_COUNT = 3;

/** The Care tab's latest conversations, and the way to a new one. */
export function ConsultationSection() {
  const navigation = useAppNavigation();
  const { data, error, isPending } = useConsultations();
  const consultations = data?.consultations ?? [];
  const openProfessionals = () => navigation.navigate('Professionals');

  if (consultations.length === 0) {
    return (
      <>
        <SectionHeader title="Conversations" />
        {isPending ? (
          <ListSkeleton rowCount={2} />
        ) : (
          <DirectoryCard>
            <RequestError error={error} />
            <Button variant="secondary" label="Find a professional" onPress={openProfessionals} />
          </DirectoryCard>
        )}
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Conversations"
        action={{ label: 'See all', onPress: () => navigation.navigate('Conversations') }}
      />
      <ListGroup>
        {consultations.slice(0, SHOWN_ROW_COUNT).map((consultation) => (
          <ConversationRow key={consultation.id} consultation={consultation} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={UserRoundSearch}
          color="sleep"
          title="Find a professional"
          subtitle="Private guidance by chat"
          onPress={openProfessionals}
        />
      </ListGroup>
    </>
  );
}
