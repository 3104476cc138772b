import { mean, rootMeanSquare } from 'simple-statistics';
import { CHANNELS, type Channel, type PulseSample } from './frames';
import { computeDifferences } from './signal';

const MIN_FINGERTIP_RED_RATIO = 1.5;
const MAX_DEPTH_RATIO = 1.5;
const MAX_FLICKER_SKEWNESS = 0.3;

/**
 * Mains flicker can alias into the pulse band. It is recognised by three signs together, since a
 * pulse may show any one: frames that are not red, equal depth in all channels, a symmetric wave.
 */
export function isAliasedFlicker(frames: PulseSample[], waveformSkewness: number): boolean {
  const getLevels = (channel: Channel) => frames.map((frame) => frame[channel]);
  const isRed = mean(getLevels('red')) >= MIN_FINGERTIP_RED_RATIO * mean(getLevels('green'));
  const depths = CHANNELS.map(getLevels).map(
    (levels) => rootMeanSquare(computeDifferences(levels)) / mean(levels),
  );
  const hasEqualDepth = Math.max(...depths) < MAX_DEPTH_RATIO * Math.min(...depths);
  return !isRed && hasEqualDepth && waveformSkewness < MAX_FLICKER_SKEWNESS;
}
