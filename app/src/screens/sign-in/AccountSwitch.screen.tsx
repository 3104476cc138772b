import { useMutation } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { StatusPage } from '@/components/account/StatusPage';
import { UnsavedWorkNotice } from '@/components/account/UnsavedWorkNotice';
import { listWarnings } from '@/components/account/useUnsavedWork';
import { Button } from '@/components/Button';
import { RequestError } from '@/components/feedback/RequestError';
import { IntroCard } from '@/components/IntroCard';
import { Text } from '@/components/Text';
import type { AccountSwitch } from '@/services/session/local-session';
import { useSessionService } from '@/stores/session';

/** Asks before a sign-in to another account destroys what an expired session left unsynced. */
export function AccountSwitchScreen({ newEmail, unsavedWork }: AccountSwitch) {
  const sessionService = useSessionService();
  const choice = useMutation({
    mutationFn: (action: 'keep' | 'switch') =>
      action === 'keep'
        ? sessionService.cancelAccountSwitch()
        : sessionService.confirmAccountSwitch(),
  });
  const getButtonProps = (action: 'keep' | 'switch') => ({
    isBusy: choice.isPending && choice.variables === action,
    isDisabled: choice.isPending,
    onPress: () => choice.mutate(action),
  });

  return (
    <StatusPage>
      <IntroCard
        icon={ArrowLeftRight}
        color="mood"
        title="This is a different account"
        message={`Switching to ${newEmail} removes the previous account's records from this phone.`}
      >
        <UnsavedWorkNotice warnings={listWarnings(unsavedWork)} isSyncing={false} />
        <Text className="text-sm text-muted">
          To keep this, sign in to the previous account first. If you changed its address, use the
          new one.
        </Text>
        <Button label="Keep it and go back" {...getButtonProps('keep')} />
        <Button
          variant="danger-plain"
          label="Switch and lose changes"
          {...getButtonProps('switch')}
        />
      </IntroCard>
      <RequestError error={choice.error} />
    </StatusPage>
  );
}
