/** The mean colour of one video frame. Channels run from 0 to 255. */
export interface PulseSample {
  timeMs: number;
  red: number;
  green: number;
  blue: number;
}

export const CHANNELS = ['red', 'green', 'blue'] as const;
export type Channel = (typeof CHANNELS)[number];

/** Returns the finite samples in time order, without those that repeat the previous time or colour. */
export function selectDistinctFrames(samples: PulseSample[]): PulseSample[] {
  return samples
    .filter(({ timeMs, red, green, blue }) => [timeMs, red, green, blue].every(Number.isFinite))
    .sort((left, right) => left.timeMs - right.timeMs)
    .filter((sample, index, sorted) => {
      const previous = sorted[index - 1];
      if (!previous) return true;
      const hasNewColor = CHANNELS.some((channel) => sample[channel] !== previous[channel]);
      return hasNewColor && sample.timeMs > previous.timeMs;
    });
}

export function getDurationSeconds(frames: PulseSample[]): number {
  return ((frames.at(-1)?.timeMs ?? 0) - (frames[0]?.timeMs ?? 0)) / 1000;
}

/** Averages `pixels`, which holds four bytes per pixel in RGBA order. */
export function computeMeanColor(pixels: Uint8Array): Record<Channel, number> {
  const computeChannelMean = (offset: number) => {
    let total = 0;
    for (let index = offset; index < pixels.length; index += 4) total += pixels[index] ?? 0;
    return total / (pixels.length / 4);
  };
  return { red: computeChannelMean(0), green: computeChannelMean(1), blue: computeChannelMean(2) };
}

/** A torch-lit fingertip reaches about 25 or more in some channel, even at a short exposure. */
const MIN_LIT_LEVEL = 12;

export function isUnlit(samples: PulseSample[]): boolean {
  const litCount = samples.filter((sample) =>
    CHANNELS.some((channel) => sample[channel] >= MIN_LIT_LEVEL),
  ).length;
  return litCount < samples.length / 2;
}
