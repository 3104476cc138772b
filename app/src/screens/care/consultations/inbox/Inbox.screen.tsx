import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { View } from 'react-native';

import { AccountNotices } from '@/components/account/AccountNotices';
import { ConsultationNotice } from '@/components/consultations/ConsultationNotice';
import { StateCard } from '@/components/feedback/StateCard';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { PageLayout } from '@/layouts/Page.layout';
import { TabHeader } from '@/layouts/Tab.layout';
import type { Consultation } from '@/lib/consultations/message';
import { useProfile } from '@/stores/profile';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { ConversationList } from '../components/ConversationList';
import { useConsultations } from '../hooks/useConsultations';
import { AvailabilityCard } from './AvailabilityCard';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const EMPTY_STATES = {
  open: {
    icon: Inbox,
    title: 'Nobody is waiting',
    message: 'New conversations appear here, with the longest wait first.',
  },
  closed: {
    icon: Archive,
    title: 'No closed conversations',
    message: 'A conversation that you close stays here to read.',
  },
};

function getSectionTitle({ status, waiting_since }: Consultation): string {
  if (status === 'closed') return 'Read-only';
  return waiting_since ? 'Waiting for you' : 'Waiting for the member';
}

export function InboxScreen() {
  const { name } = useProfile();
  const [status, setStatus] = useState<Consultation['status']>('open');
  const query = useConsultations(status);
  return (
    <PageLayout isScrollable={false}>
      <ConversationList
        query={query}
        getSectionTitle={getSectionTitle}
        header={
          <View className="gap-3 pt-4">
            <TabHeader overline={name} title="Inbox" />
            {query.data && <ConnectionNotice />}
            <AccountNotices />
            <ConsultationNotice kind="consultation_closed" />
            <AvailabilityCard />
            <SegmentedControl
              label="Conversations"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </View>
        }
        emptyState={<StateCard color="calm" {...EMPTY_STATES[status]} />}
      />
    </PageLayout>
  );
}
