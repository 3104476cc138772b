import { useIsFocused } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/hooks';
import type { Schemas } from '@/services/api/types';
import { useDeviceNotices, useDevicesMutation } from '@/stores/account-devices';

import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { useToasts } from '../feedback/useToasts';
import { useTimestampFormat } from '../hooks/useTimestampFormat';

/** The newest approval request and the oldest unread sign-in. Answering one reveals the next. */
export function DeviceNotices({ showsSignIns = true }: { showsSignIns?: boolean }) {
  const { data } = useDeviceNotices(useIsFocused());
  const approval = data?.approvals[0];
  const signIn = data?.sign_ins[0];
  return (
    <>
      {approval && <ApprovalCard key={approval.id} approval={approval} />}
      {showsSignIns && signIn && <SignInCard key={signIn.id} signIn={signIn} />}
    </>
  );
}

function ApprovalCard({ approval }: { approval: Schemas['PendingApproval'] }) {
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  const { showMessage, showError } = useToasts();
  const denial = useDevicesMutation(async (api) => {
    const params = { path: { approval_id: approval.id } };
    await api.POST('/account/approvals/{approval_id}/deny', { params });
    showMessage("Denied. If it wasn't you, someone else can read your e-mail.");
  });
  return (
    <Card>
      <CardHeader
        icon={ShieldAlert}
        color="mood"
        title={`${approval.device_name} wants to sign in`}
        subtitle={formatTimestamp(approval.created_at)}
      />
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label="Deny"
          className="flex-1"
          isBusy={denial.isPending}
          onPress={() => denial.mutate(undefined, { onError: showError })}
        />
        <Button
          isCompact
          label="Allow"
          className="flex-1"
          onPress={() =>
            navigation.navigate('ApproveDevice', {
              approvalId: approval.id,
              deviceName: approval.device_name,
            })
          }
        />
      </View>
    </Card>
  );
}

function SignInCard({ signIn }: { signIn: Schemas['SignInNotice'] }) {
  const navigation = useAppNavigation();
  const formatTimestamp = useTimestampFormat();
  const { showError } = useToasts();
  const dismissal = useDevicesMutation((api) =>
    api.POST('/account/notices/{session_id}/read', { params: { path: { session_id: signIn.id } } }),
  );
  const time = formatTimestamp(signIn.created_at);
  return (
    <Card>
      <CardHeader
        icon={LogIn}
        color="nutrition"
        title={`New sign-in on ${signIn.device_name}`}
        subtitle={signIn.revoked_at ? `${time} · signed out since` : time}
      />
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label="Not me"
          className="flex-1"
          onPress={() => navigation.navigate('Devices')}
        />
        <Button
          isCompact
          variant="secondary"
          label={signIn.revoked_at ? 'Dismiss' : 'It was me'}
          className="flex-1"
          isBusy={dismissal.isPending}
          onPress={() => dismissal.mutate(undefined, { onError: showError })}
        />
      </View>
    </Card>
  );
}
