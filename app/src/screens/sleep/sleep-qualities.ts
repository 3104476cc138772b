const QUALITY_TEXTS = [
  { label: 'Awful', description: 'Slept very badly' },
  { label: 'Poor', description: 'Slept poorly' },
  { label: 'Okay', description: 'Slept okay' },
  { label: 'Good', description: 'Slept well' },
  { label: 'Great', description: 'Slept very well' },
];

export function getQualityText(quality: number): { label: string; description: string } {
  const text = QUALITY_TEXTS[quality - 1];
  if (!text) throw new RangeError(`quality must be an integer from 1 to 5, got ${quality}`);
  return text;
}
