import { Switch } from 'heroui-native';

import { ListRow, type ListRowProps } from '../ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          hitSlop={12}
          isSelected={isOn}
          isDisabled={isDisabled}
          onSelectedChange={onChange}
        />
      }
    />
  );
}
