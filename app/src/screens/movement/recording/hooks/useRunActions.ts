import { useToasts } from '@/components/feedback/useToasts';
import type { HapticEffect } from '@/device/haptics';
import { useAppNavigation } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { useRunRecorder } from '@/stores/run';

/** Each action confirms with a haptic, or shows its error and keeps the run. */
export interface RunActions {
  start(): void;
  pause(): void;
  resume(): void;
  /** Opens the summary once the workout is stored. A run without a route has no summary. */
  save(): void;
  discard(onDiscarded?: () => void): void;
}

/** `summaryTransition` is `replace` where Back must not return to the current screen. */
export function useRunActions(summaryTransition: 'replace' | 'push'): RunActions {
  const recorder = useRunRecorder();
  const navigation = useAppNavigation();
  const { haptics } = useDevice();
  const { showError, showMessage } = useToasts();

  async function runAction(effect: HapticEffect, action: () => Promise<void> | void) {
    try {
      await action();
      haptics.play(effect);
    } catch (error) {
      haptics.play('error');
      showError(error);
    }
  }

  return {
    start: () => void runAction('impact', () => recorder.start()),
    pause: () => void runAction('impact', () => recorder.pause()),
    resume: () => void runAction('impact', () => recorder.resume()),
    save: () =>
      void runAction('success', () => {
        const hasRoute = recorder.state.getState().run?.hasDistance;
        const workoutId = recorder.save();
        if (!workoutId) return;
        if (hasRoute) {
          navigation[summaryTransition]('RunSummary', { workoutId, isNew: true });
          return;
        }
        showMessage('Run saved without a route');
        if (summaryTransition === 'replace') navigation.goBack();
      }),
    discard: (onDiscarded) =>
      void runAction('selection', () => {
        recorder.discard();
        onDiscarded?.();
      }),
  };
}
