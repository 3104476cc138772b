import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { StateCard } from '@/components/feedback/StateCard';
import { IconButton } from '@/components/IconButton';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';

import { ConnectionNotice } from './components/ConnectionNotice';
import { ConversationList } from './components/ConversationList';
import { useConsultations } from './hooks/useConsultations';

export function ConversationsScreen() {
  const navigation = useAppNavigation();
  const query = useConsultations();
  const openProfessionals = () => navigation.navigate('Professionals');
  return (
    <StackLayout
      title="Conversations"
      isScrollable={false}
      action={<IconButton icon={SquarePen} label="New conversation" onPress={openProfessionals} />}
    >
      <ConversationList
        query={query}
        getSectionTitle={({ status }) => (status === 'open' ? 'Open' : 'Closed')}
        header={query.data && <ConnectionNotice />}
        emptyState={
          <StateCard
            icon={MessagesSquare}
            color="sleep"
            title="No conversations yet"
            message="Ask a professional about anything you're working on."
            action={{ label: 'Find a professional', onPress: openProfessionals }}
          />
        }
      />
    </StackLayout>
  );
}
