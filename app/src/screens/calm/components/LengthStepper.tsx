import { Figure } from '@/components/Figure';
import { Stepper } from '@/components/forms/Stepper';
import { MAXIMUM_MINUTES, type SessionKind } from '@/lib/calm/sessions';

interface LengthStepperProps {
  kind: SessionKind;
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LengthStepper({ kind, minutes, onChange }: LengthStepperProps) {
  return (
    <Stepper
      label="minutes"
      value={minutes}
      minimum={1}
      maximum={MAXIMUM_MINUTES[kind]}
      onChange={onChange}
    >
      <Figure value={String(minutes)} unit={minutes === 1 ? 'minute' : 'minutes'} />
    </Stepper>
  );
}
