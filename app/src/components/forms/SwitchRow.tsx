import { Switch } from 'heroui-native';
import { Pressable, View } from 'react-native';

import { ListRowContent, type ListRowProps, ROW_CLASS_NAME } from '../ListRow';
import { useColor } from '../theme/colors';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch itself is only drawn. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const thumbColor = useColor('switch-thumb');
  const offColor = useColor('switch-track');
  const onColor = useColor('accent');
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS_NAME}
    >
      <ListRowContent {...rowProps} />
      <View aria-hidden className="pointer-events-none">
        <Switch
          role="presentation"
          tabIndex={-1}
          isSelected={isOn}
          isDisabled={isDisabled}
          animation={{ backgroundColor: { value: [offColor, onColor] } }}
        >
          <Switch.Thumb animation={{ backgroundColor: { value: [thumbColor, thumbColor] } }} />
        </Switch>
      </View>
    </Pressable>
  );
}
