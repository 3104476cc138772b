import { cn } from 'heroui-native';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from './theme/font-scale';

const VARIANT_CLASSES = {
  display: 'font-bold text-4xl tracking-tight',
  title: 'font-bold text-3xl tracking-tight',
  figure: 'font-bold text-2xl tracking-tight tabular-nums',
  section: 'font-bold text-xl tracking-tight',
  heading: 'font-semibold text-lg',
  label: 'font-semibold text-base',
  body: 'font-normal text-base',
  caption: 'font-normal text-sm text-muted',
};

// Large styles grow less with the system text size, as the platform's own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  figure: 1.4,
  section: 1.6,
};

type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return (
    <NativeText
      className={cn('text-foreground', VARIANT_CLASSES[variant], className)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
    />
  );
}
