import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ProfileFields, useProfileForm } from '@/components/profile/ProfileFields';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { useProfile } from '@/stores/profile';

export function ProfileSheet() {
  const form = useProfileForm(useProfile());
  const updateProfile = useUpdateProfile();
  const closeForm = useCloseForm();
  const saveProfile = form.handleSubmit((values) => {
    if (updateProfile(values)) closeForm();
  });
  return (
    <SheetLayout
      title="Your profile"
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save profile" onPress={saveProfile} />}
    >
      <ProfileFields form={form} />
    </SheetLayout>
  );
}
