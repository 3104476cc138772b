import { useCSSVariable } from 'uniwind';

/** A colour token of global.css. */
export type ColorName =
  | 'background'
  | 'surface'
  | 'inset'
  | 'foreground'
  | 'muted'
  | 'separator'
  | 'backdrop'
  | 'accent'
  | 'accent-foreground'
  | 'accent-inverse'
  | 'danger'
  | 'danger-foreground'
  | 'danger-inverse'
  | 'mood'
  | 'mood-fill'
  | 'movement'
  | 'sleep'
  | 'vitals'
  | 'nutrition'
  | 'medications'
  | 'calm'
  | 'cycle'
  | `score-${1 | 2 | 3 | 4 | 5}`
  | 'switch-thumb'
  | 'switch-track'
  | 'score-foreground';

/** Resolves a token for a prop that takes no class name, such as an SVG fill. */
export function useColor(name: ColorName): string {
  return String(useCSSVariable(`--color-${name}`));
}

/** Resolves a token for an area. The light theme's `mood` is dark enough for text, so it fills brown. */
export function useFillColor(name: ColorName): string {
  return useColor(name === 'mood' ? 'mood-fill' : name);
}

/** Resolves several tokens, and returns a lookup for them. */
export function useColors(names: ColorName[]): (name: ColorName) => string {
  const distinctNames = [...new Set(names)];
  const values = useCSSVariable(distinctNames.map((name) => `--color-${name}`));
  return (name) => String(values[distinctNames.indexOf(name)]);
}
