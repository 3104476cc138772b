import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { CodeDisplay } from '@/components/account/CodeDisplay';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { ErrorCard } from '@/components/feedback/ErrorCard';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { useToasts } from '@/components/feedback/useToasts';
import { IntroCard } from '@/components/IntroCard';
import { StackLayout } from '@/layouts/Stack.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getData } from '@/services/api/client';
import { useDevice } from '@/stores/device';
import { useAccount, useApi } from '@/stores/session';

import { ConfirmCodeStep } from './components/ConfirmCodeStep';

const TITLE = 'Your recovery code';

export function RecoveryCodeScreen() {
  const api = useApi();
  const [step, setStep] = useState<'save' | 'confirm' | 'done'>('save');
  // Not a query: a refetch on returning from a password manager would replace the code.
  const {
    mutate: issueCode,
    data,
    error,
  } = useMutation({
    mutationFn: () => getData(api.POST('/account/recovery-code')),
    gcTime: 0,
  });
  useEffect(() => issueCode(), [issueCode]);

  if (!data) {
    return (
      <StackLayout title={TITLE}>
        {error ? <ErrorCard error={error} onRetry={issueCode} /> : <ListSkeleton />}
      </StackLayout>
    );
  }
  if (step === 'done') return <DoneStep />;
  return (
    <>
      {step === 'save' ? (
        <SaveCodeStep code={data.recovery_code} onSaved={() => setStep('confirm')} />
      ) : (
        <ConfirmCodeStep
          issuedCode={data.recovery_code}
          onBack={() => setStep('save')}
          onConfirmed={() => setStep('done')}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges
        message="This recovery code won't work until you have typed it back."
      />
    </>
  );
}

function SaveCodeStep({ code, onSaved }: { code: string; onSaved: () => void }) {
  const { clipboard } = useDevice();
  const { protection } = useAccount();
  const { showMessage, showError } = useToasts();
  const copyCode = () => clipboard.copyText(code).then(() => showMessage('Code copied'), showError);
  return (
    <StackLayout title={TITLE} footer={<Button label="I've saved it" onPress={onSaved} />}>
      <IntroCard
        icon={KeyRound}
        title="Save this code"
        message="You'll see it only this once. Keep it in your own password manager or on paper, away from work e-mail and work devices."
      >
        <CodeDisplay label="Your code" groups={code.split('-')} />
        <Button isCompact variant="plain" icon={Copy} label="Copy code" onPress={copyCode} />
      </IntroCard>
      {protection === 'on' && (
        <Notice icon={Info} message="Your old code keeps working until you confirm this one." />
      )}
    </StackLayout>
  );
}

function DoneStep() {
  const navigation = useAppNavigation();
  const { isSigningOut } = useRouteParameters<'RecoveryCode'>();
  const continueSignOut = () => navigation.replace('SignOut', { hasConfirmedCode: true });
  return (
    <StackLayout
      title={TITLE}
      footer={
        isSigningOut ? (
          <Button label="Continue to sign out" onPress={continueSignOut} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <View className="flex-1 justify-center">
        <StateCard
          icon={ShieldCheck}
          title="Your code is ready"
          message="After the e-mailed link, a new phone now needs this code or your approval. No earlier code works."
        />
      </View>
    </StackLayout>
  );
}
