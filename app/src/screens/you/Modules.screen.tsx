import { SwitchRow } from '@/components/forms/SwitchRow';
import { useUpdateProfile } from '@/components/hooks/useUpdateProfile';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { toModuleFields } from '@/lib/profile/module-fields';
import { useEnabledModules, useModules } from '@/modules';
import { useProfile } from '@/stores/profile';

export function ModulesScreen() {
  const modules = useModules();
  const enabledCount = useEnabledModules().length;
  const { modules: enabledIds } = useProfile();
  const updateProfile = useUpdateProfile();

  function setModuleEnabled(id: string, isOn: boolean) {
    const otherIds = enabledIds.filter((otherId) => otherId !== id);
    updateProfile(toModuleFields(isOn ? [...otherIds, id] : otherIds));
  }

  return (
    <StackLayout title="What you track">
      <ListGroup>
        {modules.map(({ id, title, description, icon, color }) => (
          <SwitchRow
            key={id}
            title={title}
            subtitle={description}
            icon={icon}
            color={color}
            isOn={enabledIds.includes(id)}
            isDisabled={enabledIds.includes(id) && enabledCount === 1}
            onChange={(isOn) => setModuleEnabled(id, isOn)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" className="px-4">
        Turning something off hides it and keeps its entries. At least one stays on.
      </Text>
    </StackLayout>
  );
}
