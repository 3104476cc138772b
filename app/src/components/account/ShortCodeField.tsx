import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { Text } from '../Text';
import { useControlBackground } from '../theme/surface';

export const SHORT_CODE_LENGTH = 6;

interface ShortCodeFieldProps {
  label: string;
  value: string;
  error?: string | null;
  /** Receives digits only, so a pasted "123 456" works. */
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that keeps paste and autofill working. */
export function ShortCodeField({ label, value, error, onChange }: ShortCodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const background = useControlBackground();
  const activeIndex = Math.min(value.length, SHORT_CODE_LENGTH - 1);
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" className="px-1 font-medium">
        {label}
      </Text>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length: SHORT_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={cn(
                'h-14 flex-1 items-center justify-center rounded-xl border-[1.5px] border-transparent',
                background,
                isFocused && index === activeIndex && 'border-accent',
                error && 'border-danger',
              )}
            >
              {index < value.length ? (
                <Text variant="figure">{value[index]}</Text>
              ) : (
                <View className="size-1.5 rounded-full bg-muted" />
              )}
            </View>
          ))}
        </View>
        {/* iOS delivers no touch to a view whose opacity is 0.01 or less. */}
        <TextField
          isLabelHidden
          caretHidden
          label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          className="absolute inset-0 overflow-hidden opacity-2"
          inputClassName="text-transparent"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SHORT_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
