import { median, quantile } from 'simple-statistics';
import { computeDifferences } from './signal';

/** A step is this many times the change in the frames on either side of it. */
const MIN_STEP_RATIO = 2;
/** Fast steps can make up more than a third of all changes. */
const MIN_STEP_QUANTILE = 0.6;
/** A fraction of the edge's height. */
const MIN_RECOVERY = 0.4;

/** Rebuilds `levels` without any large change that lasts a single frame. */
export function removeSteps(levels: number[]): number[] {
  const changes = computeDifferences(levels);
  const minStep = quantile(changes.map(Math.abs), MIN_STEP_QUANTILE);
  let level = 0;
  const rebuilt = changes.map((change, index) => {
    const previous = changes[index - 1] ?? 0;
    const next = changes[index + 1] ?? 0;
    const neighborChange = Math.max(Math.abs(previous), Math.abs(next));
    const isStep = Math.abs(change) > Math.max(minStep, MIN_STEP_RATIO * neighborChange);
    return (level += isStep ? (previous + next) / 2 : change);
  });
  return [0, ...rebuilt];
}

/** Whether the level returns gradually after each sharp edge, as it does after a beat but not a step. */
export function recoversBetweenEdges(levels: number[], edgeCount: number): boolean {
  const changes = computeDifferences(levels);
  const edges = [...changes]
    .sort((left, right) => Math.abs(right) - Math.abs(left))
    .slice(0, edgeCount);
  const recoveryPerEdge = (-median(changes) * changes.length) / edgeCount;
  const edgeDirection = Math.sign(median(edges));
  return edgeDirection * recoveryPerEdge >= MIN_RECOVERY * median(edges.map(Math.abs));
}
