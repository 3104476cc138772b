import { Skeleton } from 'heroui-native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { StackLayout } from '@/layouts/Stack.layout';

import { RouteIntroCard } from '../components/RouteIntroCard';
import { WorkoutRow } from '../components/WorkoutRow';
import { ImportReview } from './ImportReview';
import { ImportSteps } from './ImportSteps';
import { ImportTimingForm } from './ImportTimingForm';
import { useGpxImport } from './useGpxImport';

export function ImportRunScreen() {
  const { state, chooseFile, applyTiming } = useGpxImport();
  if (state.step === 'review') return <ImportReview imported={state.imported} />;
  if (state.step === 'timing') {
    return (
      <ImportTimingForm
        gpx={state.gpx}
        onSubmit={(timing) => void applyTiming(state.gpx, timing)}
      />
    );
  }
  const chooseLabel = state.step === 'start' ? 'Choose a file' : 'Choose another file';
  return (
    <StackLayout
      title="Import GPX"
      footer={state.step !== 'reading' && <Button label={chooseLabel} onPress={chooseFile} />}
    >
      {state.step === 'start' && (
        <>
          <RouteIntroCard
            icon={FileDown}
            title="Bring in a run"
            message="From your watch or another app, with its route and splits. Walks, hikes and rides work too."
          />
          <ImportSteps />
        </>
      )}
      {state.step === 'reading' && <ReadingCard />}
      {state.step === 'failed' && (
        <>
          <RouteIntroCard
            isRouteMissing
            icon={FileX}
            color="danger"
            title="Couldn’t import this file"
            message={state.message}
          />
          <ImportSteps />
        </>
      )}
      {state.step === 'duplicate' && (
        <>
          <RouteIntroCard
            icon={CopyCheck}
            color="accent"
            title="You already have this one"
            message="It matches the workout below, so nothing was added."
          />
          <ListGroup>
            <WorkoutRow workout={state.savedCopy} />
          </ListGroup>
        </>
      )}
    </StackLayout>
  );
}

function ReadingCard() {
  const spinnerColor = useColor('movement');
  return (
    <Card className="gap-0 p-0">
      <Skeleton variant="pulse" className="h-60 rounded-none" />
      <View role="status" className="flex-row items-center gap-3 p-4">
        <ActivityIndicator aria-hidden color={spinnerColor} />
        <View className="flex-1">
          <Text variant="label">Reading your file</Text>
          <Text variant="caption">A long activity can take a little while.</Text>
        </View>
      </View>
    </Card>
  );
}
