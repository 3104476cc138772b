import { cn } from 'heroui-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { getSlotDate, getZoneLabel, toBookedSlot } from '@/lib/labs/slots';
import type { BookedSlot, SlotCalendar } from '@/lib/labs/types';
import { formatDate } from '@/lib/time/format';
import { getLocalTime } from '@/lib/time/local-time';
import { useSlotCalendar } from '@/stores/lab';

import { Card } from '../Card';
import { ErrorCard } from '../feedback/ErrorCard';
import { ListSkeleton } from '../feedback/ListSkeleton';
import { Notice } from '../feedback/Notice';
import { StateCard } from '../feedback/StateCard';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type SlotDay = SlotCalendar['days'][number];

const DAY_WIDTH = 64;
const DAY_GAP = 8;
const DAY_PERIODS = [
  { title: 'Morning', fromTime: '00:00', toTime: '12:00' },
  { title: 'Afternoon', fromTime: '12:00', toTime: '17:00' },
  { title: 'Evening', fromTime: '17:00', toTime: '24:00' },
];

interface SlotPickerProps {
  value: BookedSlot | null;
  /** Receives null when the day changes, so that no hidden slot stays selected. */
  onChange: (slot: BookedSlot | null) => void;
  /** The slot of the booking that is being moved, which cannot be selected. */
  currentSlot?: BookedSlot;
}

const hasFreeSlot = (day: SlotDay) => day.slots.some((slot) => slot.is_available);

/** Loads the lab's calendar, and offers its days and slots. Place it in a screen's column. */
export function SlotPicker({ value, onChange, currentSlot }: SlotPickerProps) {
  const { data: calendar, error, refetch } = useSlotCalendar();
  const initialSlot = value ?? currentSlot;
  const [date, setDate] = useState(initialSlot && getSlotDate(initialSlot));
  if (error) return <ErrorCard error={error} onRetry={refetch} />;
  if (!calendar) return <ListSkeleton rowCount={4} />;

  const openDays = calendar.days.filter(hasFreeSlot);
  const day = openDays.find((openDay) => openDay.date === date) ?? openDays[0];
  if (!day) {
    return (
      <StateCard
        icon={CalendarOff}
        color="calm"
        title="No free times"
        message="The lab is fully booked for now. New days open daily, so check again tomorrow."
      />
    );
  }

  const slots = day.slots.map((slot) => ({
    slot: toBookedSlot(slot, calendar.time_zone),
    time: getLocalTime(slot.start, slot.utc_offset_minutes),
    isAvailable: slot.is_available,
  }));
  const zoneLabel = slots[0] && getZoneLabel(slots[0].slot);
  return (
    <>
      <DayStrip
        days={calendar.days}
        selectedDate={day.date}
        onSelect={(selectedDate) => {
          if (selectedDate !== day.date) onChange(null);
          setDate(selectedDate);
        }}
      />
      <Card>
        <Text variant="heading" role="heading">
          {formatDate(day.date, 'EEEE d MMMM')}
        </Text>
        {zoneLabel ? (
          <Notice icon={Globe} message={`Times are in ${zoneLabel}, as at the lab.`} />
        ) : null}
        {DAY_PERIODS.map(({ title, fromTime, toTime }) => {
          const periodSlots = slots.filter(({ time }) => time >= fromTime && time < toTime);
          if (periodSlots.length === 0) return null;
          return (
            <View key={title} className="gap-1">
              <Text variant="caption">{title}</Text>
              <View role="radiogroup" aria-label={title} className="-mx-1 flex-row flex-wrap">
                {periodSlots.map(({ slot, time, isAvailable }) => (
                  <SlotOption
                    key={slot.slot_start}
                    time={time}
                    isFull={!isAvailable}
                    isCurrent={slot.slot_start === currentSlot?.slot_start}
                    isSelected={isAvailable && slot.slot_start === value?.slot_start}
                    onPress={() => onChange(slot)}
                  />
                ))}
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}

interface DayStripProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  function revealSelectedDay() {
    const index = days.findIndex(({ date }) => date === selectedDate);
    const x = Math.max(0, index - 2) * (DAY_WIDTH + DAY_GAP);
    scrollRef.current?.scrollTo({ x, animated: false });
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={{ flexGrow: 0, marginHorizontal: -16 }}
      contentContainerStyle={{ gap: DAY_GAP, paddingHorizontal: 16 }}
    >
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const note = hasFreeSlot(day) ? null : day.slots.length > 0 ? 'Full' : 'Closed';
        const textClassName = cn(isSelected && 'text-accent-foreground');
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            aria-label={[formatDate(day.date, 'EEEE d MMMM'), note].filter(Boolean).join(', ')}
            disabled={note !== null}
            onPress={() => onSelect(day.date)}
            className={cn(
              'items-center rounded-2xl py-2.5',
              isSelected ? 'bg-accent' : 'bg-surface',
            )}
            style={{ width: DAY_WIDTH }}
          >
            <Text variant="caption" maxFontSizeMultiplier={1.3} className={textClassName}>
              {formatDate(day.date, 'EEE')}
            </Text>
            <Text variant="section" className={textClassName}>
              {formatDate(day.date, 'd')}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3} className={textClassName}>
              {note ?? formatDate(day.date, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

interface SlotOptionProps {
  time: string;
  isFull: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function SlotOption({ time, isFull, isCurrent, isSelected, onPress }: SlotOptionProps) {
  const label = useTimeFormat()(time);
  const note = isCurrent ? 'current time' : isFull ? 'full' : null;
  return (
    <View className="w-1/3 p-1">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={note ? `${label}, ${note}` : label}
        disabled={note !== null}
        onPress={onPress}
        className={cn(
          'min-h-11 items-center justify-center rounded-2xl',
          isSelected ? 'bg-accent' : 'bg-inset',
        )}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.3}
          className={cn(
            'text-center tabular-nums',
            isSelected && 'text-accent-foreground',
            note === 'full' && 'line-through',
          )}
        >
          {isCurrent ? 'Current' : label}
        </Text>
      </Touchable>
    </View>
  );
}
