import { cn } from 'heroui-native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useScaledWidth } from '@/components/hooks/useScaledWidth';
import { useTimeFormat } from '@/components/hooks/useTimeFormat';
import { ROW_CLASS_NAME } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { Touchable } from '@/components/Touchable';
import { TrailingRow } from '@/components/TrailingRow';
import type { Dose, DoseStatus } from '@/lib/medications/doses';
import { useAppNavigation } from '@/navigation/hooks';

import { STATUS_APPEARANCE } from '../dose-appearance';
import { useLogDose } from '../hooks/useDoses';
import { MedicationBadge } from './MedicationBadge';
import { MedicationLabel } from './MedicationLabel';

// The button and the status have one size, so that marking a dose does not move the rows below it.
const TRAILING_WIDTH = 64;

export function DoseRow({ dose }: { dose: Dose }) {
  const navigation = useAppNavigation();
  const time = useTimeFormat()(dose.time);
  const logDose = useLogDose();
  const trailingStyle = { minWidth: useScaledWidth(TRAILING_WIDTH) };
  const { label, icon, color } = STATUS_APPEARANCE[dose.status];
  const badge = <MedicationBadge icon={icon} color={color} />;
  const texts = (
    <MedicationLabel name={dose.name} detail={[time, dose.dose].filter(Boolean).join(' · ')} />
  );
  const touchableProps = {
    'aria-label': `${[dose.name, dose.dose].filter(Boolean).join(', ')} ${label} · ${time}`,
    onPress: () => navigation.navigate('Dose', { doseId: dose.id, date: dose.date }),
  };

  if (dose.status !== 'due') {
    return (
      <Touchable {...touchableProps} className={ROW_CLASS_NAME}>
        {badge}
        <TrailingRow
          trailing={
            <View style={trailingStyle}>
              <StatusText status={dose.status} />
            </View>
          }
        >
          <View className="min-h-11 justify-center">{texts}</View>
        </TrailingRow>
      </Touchable>
    );
  }
  return (
    <View className={ROW_CLASS_NAME}>
      {badge}
      <TrailingRow
        trailing={
          <View style={trailingStyle}>
            <Button
              isCompact
              label="Take"
              accessibilityLabel={`Mark ${dose.name} as taken`}
              className="min-h-11 px-3!"
              onPress={() => logDose(dose, 'taken')}
            />
          </View>
        }
      >
        <Touchable {...touchableProps} className="min-h-11 justify-center">
          {texts}
        </Touchable>
      </TrailingRow>
    </View>
  );
}

function StatusText({ status }: { status: DoseStatus }) {
  const { label, color } = STATUS_APPEARANCE[status];
  const textColor = useColor(status === 'upcoming' ? 'muted' : color);
  const isLargeText = useIsLargeText();
  return (
    <View className={cn('min-h-11 justify-center py-2', !isLargeText && 'items-end')}>
      <Text variant="label" style={{ color: textColor }}>
        {label}
      </Text>
    </View>
  );
}
