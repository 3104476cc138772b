import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createProfileFormSchema,
  type ProfileFormInput,
  type ProfileFormOutput,
} from '@/lib/profile/profile-form';

import { FormTextField } from '../forms/FormTextField';

type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileFormOutput>;

export function useProfileForm(profile?: ProfileFormOutput): ProfileForm {
  return useForm({
    resolver: zodResolver(createProfileFormSchema(new Date().getFullYear())),
    defaultValues: { name: profile?.name ?? '', birth_year: String(profile?.birth_year ?? '') },
  });
}

export function ProfileFields({ form }: { form: ProfileForm }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What should we call you?"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="birth_year"
        label="Birth year"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={4}
      />
    </>
  );
}
