import { cn } from 'heroui-native';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Profile } from '@/stores/profile';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', previewThemes: ['light', 'dark'] },
  { value: 'light', label: 'Light', previewThemes: ['light'] },
  { value: 'dark', label: 'Dark', previewThemes: ['dark'] },
] as const;

interface ThemePickerProps {
  value: Profile['theme'];
  onChange: (theme: Profile['theme']) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
      {THEME_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="flex-1 gap-1.5"
            onPress={() => onChange(option.value)}
          >
            <View
              className={cn(
                'rounded-[20px] border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <View className="h-24 flex-row overflow-hidden rounded-2xl border border-separator">
                {option.previewThemes.map((theme) => (
                  <ThemePreview key={theme} theme={theme} />
                ))}
              </View>
            </View>
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              className={cn('text-center', !isSelected && 'text-muted')}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A miniature screen, drawn with the tokens of `theme`. */
function ThemePreview({ theme }: { theme: 'light' | 'dark' }) {
  return (
    <ScopedTheme theme={theme}>
      <View className="flex-1 gap-1.5 bg-background p-2">
        <View className="h-1.5 w-1/2 rounded-full bg-foreground" />
        <View className="flex-1 justify-center gap-1 rounded-lg bg-surface px-1.5">
          <View className="h-1.5 rounded-full bg-score-4" />
          <View className="h-1.5 w-1/2 rounded-full bg-score-2" />
          <View className="h-1.5 w-3/4 rounded-full bg-score-3" />
        </View>
        <View className="h-2.5 rounded-full bg-accent" />
      </View>
    </ScopedTheme>
  );
}
