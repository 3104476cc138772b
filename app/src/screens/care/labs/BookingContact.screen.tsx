import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormTextField } from '@/components/forms/FormTextField';
import { Headline } from '@/components/Headline';
import { contactFormSchema } from '@/lib/labs/forms';
import type { Contact } from '@/lib/labs/types';
import { useAppNavigation } from '@/navigation/hooks';
import { useLabOverview } from '@/stores/lab';
import { useProfile } from '@/stores/profile';

import { FlowLayout } from './components/FlowLayout';
import { useBookingDraft } from './hooks/useBookingDraft';

export function BookingContactScreen() {
  const navigation = useAppNavigation();
  const { name } = useProfile();
  const lastContact = useLabOverview().data?.last_contact;
  const { draft, updateDraft } = useBookingDraft();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: draft.contact ??
      lastContact ?? { name, address: '', address_details: '', phone: '' },
  });

  const storeContact = useEffectEvent((contact: Contact) => updateDraft({ contact }));
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => storeContact(values) }),
    [subscribe],
  );
  const submitContact = handleSubmit((contact) => {
    if (updateDraft({ contact })) navigation.navigate('BookingSlot');
  });

  return (
    <FlowLayout step="contact" footer={<Button label="Choose a time" onPress={submitContact} />}>
      <Headline title="Where to?" subtitle="The lab comes to you to take the sample." />
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        hint="As it should appear on the report."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint="Street, city and postcode."
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address_details"
        label="Flat, floor or directions (optional)"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="So that they can reach you on the day."
        autoComplete="tel"
        keyboardType="phone-pad"
      />
      <Notice
        icon={ShieldCheck}
        color="accent"
        message="The lab gets these details and your tests. It sees nothing that you log."
      />
    </FlowLayout>
  );
}
