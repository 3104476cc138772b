import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ModuleSwitches } from '@/components/profile/ModuleSwitches';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { toModuleFields } from '@/lib/profile/module-fields';
import { useModules } from '@/modules';
import { useProfile } from '@/stores/profile';

export function ModulesScreen() {
  const modules = useModules();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StackLayout title="What you track">
      <ModuleSwitches
        modules={modules}
        enabledIds={profile.modules}
        onChange={(enabledIds) => updateProfile(toModuleFields(enabledIds))}
      />
      <Text variant="caption" className="px-4">
        Turning something off hides it and keeps its entries. At least one stays on.
      </Text>
    </StackLayout>
  );
}
