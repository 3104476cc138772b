import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cn } from 'heroui-native';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { withUniwind } from 'uniwind';

import { InlineIcon } from '../Icon';
import { Text } from '../Text';
import { useColor } from '../theme/colors';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { useControlBackground } from '../theme/surface';
import { FieldError } from './FieldError';

// A sheet moves above the keyboard only for its own input component.
const SheetTextInput = withUniwind(BottomSheetTextInput);

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where a heading or icon already names the field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  unit?: string;
  hint?: string;
  error?: string | null;
  inputClassName?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  unit,
  hint,
  error,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  const background = useControlBackground();
  const placeholderColor = useColor('muted');
  return (
    <View className={cn('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" className="px-1 font-medium">
          {label}
        </Text>
      )}
      <View
        className={cn(
          'flex-row items-center gap-2.5 rounded-2xl border-[1.5px] border-transparent px-3.5',
          background,
          isFocused && 'border-accent',
          error && 'border-danger',
        )}
      >
        {icon && <InlineIcon icon={icon} color="muted" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={placeholderColor}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={cn(
            'min-h-12.5 min-w-0 flex-1 px-0 py-3 font-normal text-[16px] text-foreground',
            inputProps.multiline && 'min-h-24',
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? <Text className="text-muted">{unit}</Text> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
