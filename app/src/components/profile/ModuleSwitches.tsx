import type { LucideIcon } from 'lucide-react-native';

import { SwitchRow } from '../forms/SwitchRow';
import { ListGroup } from '../ListGroup';
import type { ColorName } from '../theme/colors';

interface ModuleSwitchesProps {
  modules: { id: string; title: string; description: string; icon: LucideIcon; color: ColorName }[];
  enabledIds: string[];
  onChange: (enabledIds: string[]) => void;
}

/** One switch per module. The last enabled module cannot be turned off. */
export function ModuleSwitches({ modules, enabledIds, onChange }: ModuleSwitchesProps) {
  const enabledCount = modules.filter(({ id }) => enabledIds.includes(id)).length;
  return (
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
          onChange={(isOn) =>
            onChange(isOn ? [...enabledIds, id] : enabledIds.filter((otherId) => otherId !== id))
          }
        />
      ))}
    </ListGroup>
  );
}
