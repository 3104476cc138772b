import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useCloseForm } from '@/components/feedback/DiscardGuard';
import { TextField } from '@/components/forms/TextField';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { IconButton } from '@/components/IconButton';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { parseTemperature, TEMPERATURE_UNITS, toDisplayTemperature } from '@/lib/cycle/temperature';
import { toggleItem } from '@/lib/lists/toggle-item';
import { formatRelativeDate } from '@/lib/time/format';
import { useRouteParameters } from '@/navigation/hooks';
import type { EntityData } from '@/services/records/entities';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/profile';
import { useRecordStore } from '@/stores/records';

import { ChipGroup } from './components/ChipGroup';
import { FlowPicker } from './components/FlowPicker';

const TEST_OPTIONS = [
  { value: 'negative', label: 'Negative' },
  { value: 'positive', label: 'Positive' },
] as const;

const SYMPTOM_OPTIONS = [
  'Cramps',
  'Headache',
  'Tiredness',
  'Bloating',
  'Spotting',
  'Back pain',
  'Tender breasts',
  'Nausea',
  'Acne',
  'Cravings',
  'Mood swings',
  'Poor sleep',
].map((label) => ({ value: label, label }));

const EMPTY_DAY = { flow: null, symptoms: [], bbt_c: null, ovulation_test: null };

export function CycleDaySheet() {
  const today = useToday();
  const parameters = useRouteParameters<'CycleDay'>();
  const { units } = useProfile();
  const store = useRecordStore();
  const [date] = useState(parameters.date ?? today);
  const [saved] = useState(() => store.get('cycle_day', date)?.data);
  const [day, setDay] = useState<EntityData<'cycle_day'>>(saved ?? { ...EMPTY_DAY, date });
  const savedTemperatureText = saved?.bbt_c ? String(toDisplayTemperature(saved.bbt_c, units)) : '';
  const [temperatureText, setTemperatureText] = useState(savedTemperatureText);
  const [temperatureError, setTemperatureError] = useState<string>();
  const { saveRecord, removeRecord } = useRecordActions();
  const closeForm = useCloseForm();
  const hasNewTemperature = temperatureText !== savedTemperatureText;
  const isEmpty =
    !day.flow && !day.ovulation_test && day.symptoms.length === 0 && !temperatureText.trim();

  function deleteDay() {
    if (removeRecord('cycle_day', date, 'Day cleared')) closeForm();
  }

  function saveDay() {
    if (isEmpty) return deleteDay();
    const temperature = hasNewTemperature
      ? parseTemperature(temperatureText, units)
      : { celsius: day.bbt_c };
    if ('error' in temperature) return setTemperatureError(temperature.error);
    if (saveRecord('cycle_day', date, { ...day, bbt_c: temperature.celsius }, 'Day saved'))
      closeForm();
  }

  return (
    <SheetLayout
      title={formatRelativeDate(date, today)}
      hasUnsavedChanges={saved ? hasNewTemperature || day !== saved : !isEmpty}
      action={
        saved && <IconButton icon={Trash} color="danger" label="Clear day" onPress={deleteDay} />
      }
      footer={<Button label="Save day" isDisabled={isEmpty && !saved} onPress={saveDay} />}
    >
      <FlowPicker value={day.flow} onChange={(flow) => setDay({ ...day, flow })} />
      <ChipGroup
        title="Symptoms"
        options={SYMPTOM_OPTIONS}
        selectedValues={day.symptoms}
        onToggle={(symptom) => setDay({ ...day, symptoms: toggleItem(day.symptoms, symptom) })}
      />
      <TextField
        label="Basal temperature"
        placeholder="On waking, optional"
        inputMode="decimal"
        unit={TEMPERATURE_UNITS[units]}
        value={temperatureText}
        error={temperatureError}
        onChangeText={(text) => {
          setTemperatureText(text);
          setTemperatureError(undefined);
        }}
      />
      <ChipGroup
        title="Ovulation test"
        options={TEST_OPTIONS}
        selectedValues={[day.ovulation_test]}
        onToggle={(result) =>
          setDay({ ...day, ovulation_test: result === day.ovulation_test ? null : result })
        }
      />
    </SheetLayout>
  );
}
