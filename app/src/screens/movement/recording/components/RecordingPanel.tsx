import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import type { ButtonProps } from '@/components/Button';
import { formatDistance } from '@/lib/run/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import type { RunSnapshot } from '@/stores/run';

import type { RunActions } from '../hooks/useRunActions';
import { useRunReadout } from '../hooks/useRunReadout';
import { RunControls } from './RunControls';
import { RunFigures } from './RunFigures';
import { RunQuestion } from './RunQuestion';
import { RunStatusLabel } from './RunStatusLabel';

export function RecordingPanel({ run, actions }: { run: RunSnapshot; actions: RunActions }) {
  const navigation = useAppNavigation();
  const { units } = useProfile();
  const readout = useRunReadout(run);
  const [question, setQuestion] = useState<'finish' | 'discard' | null>(null);
  const progress = run.hasDistance
    ? `${formatDistance(run.stats.distanceMeters, units)} in ${readout.time}`
    : 'Your time so far';

  const discardRun = () => actions.discard(() => navigation.goBack());
  const keepAnswer: ButtonProps = {
    label: 'Keep this run',
    variant: 'secondary',
    onPress: () => setQuestion(null),
  };
  const continueAnswer = { ...keepAnswer, label: 'Keep going' };
  const saveAnswer: ButtonProps = { label: 'Save run', onPress: actions.save };
  const discardAnswer: ButtonProps = {
    label: 'Discard run',
    variant: 'danger-plain',
    onPress: () => setQuestion('discard'),
  };

  if (question === 'discard') {
    return (
      <RunQuestion
        title="Discard this run?"
        message={`${progress} will be deleted. This can't be undone.`}
        answers={[{ label: 'Discard', variant: 'danger', onPress: discardRun }, keepAnswer]}
      />
    );
  }
  if (question === 'finish' && !run.hasDistance) {
    return (
      <RunQuestion
        title="No distance was recorded"
        message="There is no route or pace to show. If you ran indoors, you can still save the time."
        answers={[
          { ...saveAnswer, label: 'Save the time only', variant: 'secondary' },
          { ...continueAnswer, variant: 'primary' },
          discardAnswer,
        ]}
      />
    );
  }
  if (question === 'finish') {
    return (
      <RunQuestion
        title="Finish this run?"
        message={`${progress} so far.`}
        answers={[saveAnswer, continueAnswer, discardAnswer]}
      />
    );
  }
  if (run.status === 'interrupted') {
    return (
      <RunQuestion
        title="Your run was interrupted"
        message={`${progress} is safe. The time since then is not counted.`}
        answers={[
          { label: 'Resume', icon: Play, onPress: actions.resume },
          { ...saveAnswer, variant: 'secondary' },
          discardAnswer,
        ]}
      />
    );
  }

  const isPaused = run.status === 'paused';
  return (
    <>
      {readout.status !== 'recording' && <RunStatusLabel status={readout.status} />}
      <RunFigures readout={readout} />
      <RunControls
        isPaused={isPaused}
        onTogglePause={isPaused ? actions.resume : actions.pause}
        onStop={run.hasDistance ? actions.save : () => setQuestion('finish')}
        onRequestStop={() => setQuestion('finish')}
      />
    </>
  );
}
