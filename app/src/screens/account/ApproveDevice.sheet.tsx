import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { SHORT_CODE_LENGTH, ShortCodeField } from '@/components/account/ShortCodeField';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToasts } from '@/components/feedback/useToasts';
import { Text } from '@/components/Text';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import { useDevicesMutation } from '@/stores/account-devices';

function describeApprovalError(error: Error): string {
  if (hasErrorCode(error, 'code_invalid')) return "That isn't the code on the new phone.";
  return getErrorMessage(error);
}

export function ApproveDeviceSheet() {
  const navigation = useAppNavigation();
  const { approvalId, deviceName } = useRouteParameters<'ApproveDevice'>();
  const { showMessage } = useToasts();
  const [code, setCode] = useState('');
  const approval = useDevicesMutation((api) =>
    api.POST('/account/approvals/{approval_id}/approve', {
      params: { path: { approval_id: approvalId } },
      body: { code },
    }),
  );

  function changeCode(newCode: string) {
    setCode(newCode);
    if (approval.isError) approval.reset();
  }

  function handleApproved() {
    showMessage(`${deviceName} can sign in now`);
    navigation.goBack();
  }

  const title = `Allow ${deviceName}?`;
  if (hasErrorCode(approval.error, 'not_found')) {
    return (
      <SheetLayout title={title} footer={<Button label="OK" onPress={navigation.goBack} />}>
        <Notice
          icon={TimerOff}
          message="This request has expired or was already answered. Ask again from the new phone."
        />
      </SheetLayout>
    );
  }
  return (
    <SheetLayout
      title={title}
      footer={
        <Button
          label="Allow sign-in"
          isDisabled={code.length < SHORT_CODE_LENGTH}
          isBusy={approval.isPending}
          onPress={() => approval.mutate(undefined, { onSuccess: handleApproved })}
        />
      }
    >
      <Text className="text-muted">It will be able to open all of your records.</Text>
      <ShortCodeField
        label="Code on the new phone"
        value={code}
        error={approval.error && describeApprovalError(approval.error)}
        onChange={changeCode}
      />
      <Notice
        icon={TriangleAlert}
        color="mood"
        message="Only enter a code from a phone in your own hands, never one that someone sent or read to you."
      />
    </SheetLayout>
  );
}
