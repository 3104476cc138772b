import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useToasts } from '@/components/feedback/useToasts';
import { IconButton } from '@/components/IconButton';
import { BookingTimeline } from '@/components/labs/BookingTimeline';
import { StageBar } from '@/components/labs/StageBar';
import { StatusLabel } from '@/components/labs/StatusLabel';
import { VisitCard } from '@/components/labs/VisitCard';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import {
  type ConsoleBooking,
  getTargetStage,
  isCollectionOverdue,
  type TargetStage,
} from '@/lib/labs/console';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { useCurrentMinute } from '@/stores/clock';
import { useDevice } from '@/stores/device';

import { LoadingLayout } from '../labs/components/LoadingLayout';
import { ReloadNotice } from '../labs/components/ReloadNotice';
import { AdvanceDialog, getAdvanceLabel } from './components/AdvanceDialog';
import { PaymentSection, ReportSection, TestsSection } from './components/BookingSections';
import { useConsoleBooking } from './hooks/useConsoleQueries';

const TITLE = 'Booking';

export function ConsoleBookingScreen() {
  const { bookingId } = useRouteParameters<'ConsoleBooking'>();
  const { data: booking, error, refetch } = useConsoleBooking(bookingId);
  // Fixed when the dialog opens, so that a reload cannot change the stage that is confirmed.
  const [dialogStage, setDialogStage] = useState<TargetStage | null>(null);

  if (!booking) return <LoadingLayout title={TITLE} error={error} onRetry={refetch} />;

  const targetStage = getTargetStage(booking);
  return (
    <StackLayout
      title={TITLE}
      action={<CallButton phone={booking.contact.phone} />}
      footer={
        targetStage && (
          <Button
            icon={ArrowRight}
            label={getAdvanceLabel(targetStage)}
            onPress={() => setDialogStage(targetStage)}
          />
        )
      }
    >
      <ReloadNotice error={error} onReload={refetch} />
      <BookingDetails booking={booking} />
      {dialogStage && (
        <AdvanceDialog booking={booking} stage={dialogStage} onClose={() => setDialogStage(null)} />
      )}
    </StackLayout>
  );
}

function BookingDetails({ booking }: { booking: ConsoleBooking }) {
  const navigation = useAppNavigation();
  const isOverdue = isCollectionOverdue(booking, useCurrentMinute());
  const isUnpaid = booking.status === 'pending_payment';
  const isActive = !isUnpaid && booking.status !== 'cancelled';
  return (
    <>
      <View className="gap-1 px-1">
        <Text variant="title" role="heading">
          {booking.contact.name}
        </Text>
        <StatusLabel status={booking.status} />
        <StageBar booking={booking} />
      </View>
      {isUnpaid && (
        <Notice
          icon={Hourglass}
          color="mood"
          message="The time is held while the member pays. There's nothing to do until then."
        />
      )}
      {isOverdue && (
        <Notice
          icon={CircleAlert}
          color="danger"
          message="The collection time has passed. Mark the sample as collected, or move the collection."
        />
      )}
      {booking.actions.upload_report.is_allowed && <ReportSection booking={booking} />}
      {booking.status === 'cancelled' && <PaymentSection booking={booking} />}
      <VisitCard
        isExpected={isUnpaid || booking.status === 'confirmed'}
        slot={booking}
        contact={booking.contact}
      />
      {booking.actions.move.is_allowed && (
        <Button
          variant="secondary"
          icon={CalendarClock}
          label="Move collection"
          onPress={() => navigation.navigate('MoveCollection', { booking })}
        />
      )}
      <TestsSection tests={booking.tests} />
      {isActive && <BookingTimeline timeline={booking.timeline} />}
      {isActive && <PaymentSection booking={booking} />}
    </>
  );
}

function CallButton({ phone }: { phone: string }) {
  const { links } = useDevice();
  const { showError } = useToasts();
  const url = `tel:${phone.replace(/[^+\d]/g, '')}`;
  return (
    <IconButton
      icon={Phone}
      label={`Call ${phone}`}
      onPress={() => void links.openUrl(url).catch(showError)}
    />
  );
}
