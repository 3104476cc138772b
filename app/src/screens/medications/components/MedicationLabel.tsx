import { Text } from '@/components/Text';
import { MAX_FONT_SCALE } from '@/components/theme/font-scale';

// The number of letters that fit a row's line at the default text size.
const LINE_LETTER_COUNT = 34;

/** A name above its detail. The name grows with the text size only while its words stay whole. */
export function MedicationLabel({ name, detail }: { name: string; detail: string }) {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const maximumFontScale = Math.min(
    MAX_FONT_SCALE,
    Math.max(1, LINE_LETTER_COUNT / longestWordLength),
  );
  return (
    <>
      <Text variant="label" maxFontSizeMultiplier={maximumFontScale}>
        {name}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
}
