import BookHeart from 'lucide-react-native/icons/book-heart';
import Building from 'lucide-react-native/icons/building-2';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ProtectionRow } from '@/components/account/ProtectionRow';
import { Button } from '@/components/Button';
import { RequestDialog } from '@/components/feedback/RequestDialog';
import { IntroCard } from '@/components/IntroCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation } from '@/navigation/hooks';
import { useAccount } from '@/stores/session';

import { useAccountMutation } from './hooks/useAccountMutation';

export function EmployerScreen() {
  const navigation = useAppNavigation();
  const { employer_name: employerName } = useAccount();
  const [isLeaving, setIsLeaving] = useState(false);
  const enterCode = () => navigation.navigate('EmployerCode', {});
  return (
    <StackLayout title="Employer">
      {employerName ? (
        <IntroCard
          icon={Building}
          title={`Provided by ${employerName}`}
          message="They sponsor your membership. The account, and everything in it, is yours."
        />
      ) : (
        <IntroCard
          icon={Building}
          title="You use Dayleaf on your own"
          message="If your employer offers Dayleaf, add their code. It changes who sponsors your membership, and nothing else."
        >
          <Button label="Add an employer code" onPress={enterCode} />
        </IntroCard>
      )}
      <SectionHeader isSmall title="What you can count on" />
      <ListGroup>
        <ListRow
          icon={EyeOff}
          color="sleep"
          title="We tell employers nothing about you"
          subtitle="Not even that you joined"
        />
        <ListRow
          icon={Users}
          color="calm"
          title="They get one rounded number"
          subtitle="The total who joined, from 10 people up"
        />
        <ListRow
          icon={LayoutGrid}
          color="mood"
          title="The app is the same either way"
          subtitle="Every feature, and the same protection"
        />
        <ListRow
          icon={BookHeart}
          color="vitals"
          title="Your records stay with you"
          subtitle="If you leave, or they stop offering it"
        />
      </ListGroup>
      {employerName ? (
        <>
          <ListGroup>
            <ProtectionRow />
          </ListGroup>
          <Button variant="secondary" label="Change employer" onPress={enterCode} />
          <Button
            isCompact
            variant="danger-plain"
            label="Leave employer"
            onPress={() => setIsLeaving(true)}
          />
        </>
      ) : null}
      {isLeaving && <LeaveDialog onClose={() => setIsLeaving(false)} />}
    </StackLayout>
  );
}

function LeaveDialog({ onClose }: { onClose: () => void }) {
  const { protection } = useAccount();
  const request = useAccountMutation((api) => api.POST('/profile/leave'));
  const mailboxAdvice =
    protection === 'off'
      ? ''
      : ' If you sign in with a work address, change it before you lose that mailbox.';
  return (
    <RequestDialog
      title="Leave your employer?"
      message={`Only the sponsorship ends. You keep your account and every record.${mailboxAdvice}`}
      action={{ label: 'Leave' }}
      request={request}
      successMessage="You left. Your records are all still here."
      onClose={onClose}
    />
  );
}
