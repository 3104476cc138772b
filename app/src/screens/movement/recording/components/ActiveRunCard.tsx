import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getDistanceUnitLabel } from '@/lib/run/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile } from '@/stores/profile';
import { type RunSnapshot, useActiveRun } from '@/stores/run';

import { useRunActions } from '../hooks/useRunActions';
import { type RunReadout, useRunReadout } from '../hooks/useRunReadout';
import { NO_PACE } from './RunFigures';
import { WriteFailureNotice } from './WriteFailureNotice';

const COLUMN_CLASS_NAME = 'min-w-[30%] grow';

const HEADINGS: Record<RunReadout['status'], { title: string; subtitle: string }> = {
  recording: { title: 'Run in progress', subtitle: 'Recording your route' },
  'auto-paused': { title: 'Run auto-paused', subtitle: 'It continues when you move' },
  paused: { title: 'Run paused', subtitle: 'Open it to resume or finish' },
  interrupted: { title: 'Your run was interrupted', subtitle: 'Everything up to then is safe' },
};

/** The way back to the run in progress. Renders nothing without one. */
export function ActiveRunCard() {
  const run = useActiveRun();
  return run && <RunCard run={run} />;
}

function RunCard({ run }: { run: RunSnapshot }) {
  const navigation = useAppNavigation();
  const actions = useRunActions('push');
  const readout = useRunReadout(run);
  const unitLabel = getDistanceUnitLabel(useProfile().units);

  function resumeRun() {
    actions.resume();
    navigation.navigate('Run');
  }

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Run')} className="gap-3">
        <CardHeader
          {...HEADINGS[readout.status]}
          icon={Route}
          color="movement"
          trailing={<Icon icon={ChevronRight} color="muted" size={18} />}
        />
        <View className="flex-row flex-wrap gap-2">
          <Figure
            className={COLUMN_CLASS_NAME}
            value={readout.distance}
            unit={unitLabel}
            caption="Distance"
          />
          <Figure className={COLUMN_CLASS_NAME} value={readout.time} caption="Time" />
          <Figure
            className={COLUMN_CLASS_NAME}
            value={readout.averagePace ?? NO_PACE}
            caption={`Avg /${unitLabel}`}
          />
        </View>
      </Touchable>
      {run.hasWriteFailure && <WriteFailureNotice />}
      {run.status === 'interrupted' && (
        <View className="flex-row flex-wrap gap-2">
          <Button label="Resume" icon={Play} className="grow" onPress={resumeRun} />
          <Button label="Save run" variant="secondary" className="grow" onPress={actions.save} />
        </View>
      )}
    </Card>
  );
}
