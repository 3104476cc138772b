import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';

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

export function AccountProtectionScreen() {
  const navigation = useAppNavigation();
  const { protection } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmPersonalEmail = () => setIsConfirming(true);
  const issueCode = () => navigation.navigate('RecoveryCode', {});
  return (
    <StackLayout
      title="Sign-in protection"
      footer={
        protection === 'choice_required' && (
          <Button isCompact variant="plain" label="Decide later" onPress={navigation.goBack} />
        )
      }
    >
      {protection === 'choice_required' && (
        <ProtectionChoice onIssueCode={issueCode} onConfirmPersonal={confirmPersonalEmail} />
      )}
      {protection === 'off' && (
        <>
          <IntroCard
            icon={Shield}
            color="calm"
            title="Your e-mail is your only key"
            message="That is fine while only you can read it. If anyone else can, add a recovery code."
          >
            <Button label="Turn on protection" onPress={issueCode} />
          </IntroCard>
          <ProtectionRules title="With protection on" />
        </>
      )}
      {protection === 'on' && (
        <>
          <IntroCard
            icon={ShieldCheck}
            title="Protection is on"
            message="Someone who can read your e-mail still can't open your records."
          />
          <ProtectionRules title="How it works" />
          <Button
            variant="secondary"
            icon={KeyRound}
            label="Get a new recovery code"
            onPress={issueCode}
          />
          <Button
            isCompact
            variant="danger-plain"
            label="Turn off protection"
            onPress={confirmPersonalEmail}
          />
        </>
      )}
      {isConfirming && <PersonalEmailDialog onClose={() => setIsConfirming(false)} />}
    </StackLayout>
  );
}

interface ProtectionChoiceProps {
  onIssueCode: () => void;
  onConfirmPersonal: () => void;
}

function ProtectionChoice({ onIssueCode, onConfirmPersonal }: ProtectionChoiceProps) {
  const navigation = useAppNavigation();
  const { email } = useAccount();
  return (
    <>
      <IntroCard
        icon={ShieldAlert}
        color="mood"
        title="Is this a work address?"
        message={`You sign in with ${email}. An employer can read a work mailbox, so it shouldn't be enough to open your records.`}
      />
      <SectionHeader isSmall title="Choose one" />
      <ListGroup>
        <ListRow
          icon={Mail}
          title="Move to a personal address"
          subtitle="Recommended. It stays yours if you change jobs"
          onPress={() => navigation.navigate('ChangeEmail', { isPersonal: true })}
        />
        <ListRow
          icon={KeyRound}
          color="sleep"
          title="Save a recovery code"
          subtitle="Your employer could see our e-mails, but couldn't sign in as you"
          onPress={onIssueCode}
        />
        <ListRow
          icon={UserCheck}
          color="calm"
          title="This address is personal"
          subtitle="Only I can read it"
          onPress={onConfirmPersonal}
        />
      </ListGroup>
    </>
  );
}

function ProtectionRules({ title }: { title: string }) {
  return (
    <>
      <SectionHeader isSmall title={title} />
      <ListGroup>
        <ListRow
          icon={Smartphone}
          color="sleep"
          title="A new phone takes two steps"
          subtitle="The e-mailed link, then your code or approval from a signed-in phone"
        />
        <ListRow
          icon={MailX}
          color="nutrition"
          title="If you lose the mailbox"
          subtitle="The code moves your account to a new address"
        />
        <ListRow
          icon={TriangleAlert}
          color="mood"
          title="Keep the code safe"
          subtitle="Without it or a signed-in phone, you can't sign in again"
        />
      </ListGroup>
    </>
  );
}

function PersonalEmailDialog({ onClose }: { onClose: () => void }) {
  const { email, protection } = useAccount();
  const request = useAccountMutation((api) => api.POST('/account/personal-email'));
  const warning = `Anyone who can read ${email} will be able to open your records.`;
  if (protection === 'on') {
    return (
      <RequestDialog
        title="Turn off protection?"
        message={`${warning} Your recovery code will stop working. Don't do this with a work address.`}
        action={{ label: 'Turn off' }}
        request={request}
        successMessage="Protection is off"
        onClose={onClose}
      />
    );
  }
  return (
    <RequestDialog
      title="Is this mailbox yours alone?"
      message={warning}
      action={{ label: "Yes, it's personal", variant: 'primary' }}
      request={request}
      successMessage="Saved as a personal address"
      onClose={onClose}
    />
  );
}
