import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeviceNotices, useDevicesMutation } from '@/stores/account-devices';

/** Marks a booking's notices as read, one at a time, while it `isShown`. */
export function useNoticeDismissal(bookingId: string, isShown: boolean): void {
  const isVisible = useIsFocused() && isShown;
  const updates = useDeviceNotices(isVisible).data?.updates;
  const noticeId = updates?.find(({ resource_id }) => resource_id === bookingId)?.id;
  const { mutate: dismissNotice } = useDevicesMutation((api, id: string) =>
    api.DELETE('/account/notices/updates/{notice_id}', { params: { path: { notice_id: id } } }),
  );
  useEffect(() => {
    if (isVisible && noticeId) dismissNotice(noticeId);
  }, [isVisible, noticeId, dismissNotice]);
}
