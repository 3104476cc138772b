import ListX from 'lucide-react-native/icons/list-x';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RequestError } from '@/components/feedback/RequestError';
import { StateCard } from '@/components/feedback/StateCard';
import { Headline } from '@/components/Headline';
import { DetailRow } from '@/components/labs/DetailRow';
import { VisitCard } from '@/components/labs/VisitCard';
import { Text } from '@/components/Text';
import { sumPrices } from '@/lib/labs/catalogue';
import { useAppNavigation } from '@/navigation/hooks';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { useBookingMutation } from '@/stores/bookings';
import { useDevice } from '@/stores/device';
import { useLabOverview } from '@/stores/lab';

import { FlowLayout } from './components/FlowLayout';
import { PreparationCard } from './components/PreparationCard';
import { TermsCard } from './components/TermsCard';
import { TestPrices } from './components/TestPrices';
import { EMPTY_DRAFT, useBookingDraft } from './hooks/useBookingDraft';
import { useTestSelection } from './hooks/useTestSelection';

type BookingRequest = Schemas['BookingRequest'];

export function BookingReviewScreen() {
  const navigation = useAppNavigation();
  const { locale, random } = useDevice();
  const overview = useLabOverview().data;
  const { tests, totalLabel } = useTestSelection();
  const { draft, getDraft, updateDraft } = useBookingDraft();
  const creation = useBookingMutation((api, body: BookingRequest) =>
    api.POST('/bookings', { body }),
  );

  function createBooking(request: Omit<BookingRequest, 'idempotency_key'>) {
    const requestJson = JSON.stringify(request);
    const { attempt } = getDraft();
    const idempotencyKey =
      attempt?.requestJson === requestJson ? attempt.idempotencyKey : random.createUuid();
    if (!updateDraft({ attempt: { requestJson, idempotencyKey } })) return;
    // Unlike the callbacks of `mutate`, these also run if the member has gone back meanwhile.
    creation.mutateAsync({ ...request, idempotency_key: idempotencyKey }).then(
      ({ id, actions }) => {
        const opensCheckout = actions.pay.is_allowed && navigation.isFocused();
        navigation.popToTop();
        navigation.navigate('Booking', { bookingId: id, opensCheckout });
        updateDraft(EMPTY_DRAFT);
      },
      (error) => {
        if (hasErrorCode(error, 'slot_unavailable') && navigation.isFocused()) navigation.goBack();
      },
    );
  }

  const { contact, slot } = draft;
  // The draft is emptied while this screen slides away.
  if (!contact || !slot || !overview) return <FlowLayout step="review">{null}</FlowLayout>;
  if (!tests[0] || !totalLabel) {
    return (
      <FlowLayout step="review">
        <StateCard
          icon={ListX}
          color="muted"
          title="No longer offered"
          message="The lab has just removed what you chose. You weren't charged."
          action={{ label: 'Choose other tests', onPress: () => navigation.popTo('Catalogue') }}
        />
      </FlowLayout>
    );
  }

  return (
    <FlowLayout
      step="review"
      footer={
        <View className="gap-2">
          <RequestError error={creation.error} />
          <Button
            icon={Lock}
            label={`Book and pay ${totalLabel}`}
            isBusy={creation.isPending}
            onPress={() =>
              createBooking({
                test_ids: tests.map(({ id }) => id),
                contact,
                slot_start: slot.slot_start,
                expected_amount_minor: sumPrices(tests),
                time_zone: locale.getTimeZone(),
              })
            }
          />
          <Text variant="caption" className="text-center">
            We hold your time for {overview.terms.hold_minutes} minutes while you pay.
          </Text>
        </View>
      }
    >
      <Headline title="Review" subtitle={`A home visit by ${overview.name ?? 'the lab'}.`} />
      <Card>
        <TestPrices tests={tests} currency={tests[0].currency} />
        <DetailRow isLarge label="Total" value={totalLabel} />
      </Card>
      <VisitCard isExpected slot={slot} contact={contact} />
      <TermsCard terms={overview.terms} slot={slot} />
      <PreparationCard tests={tests} />
    </FlowLayout>
  );
}
