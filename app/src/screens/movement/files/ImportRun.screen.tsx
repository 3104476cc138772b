import { Skeleton } from 'heroui-native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/feedback/Notice';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { StackLayout } from '@/layouts/Stack.layout';

import { WorkoutRow } from '../components/WorkoutRow';
import { ImportReview } from './ImportReview';
import { ImportTimingForm } from './ImportTimingForm';
import { useGpxImport } from './useGpxImport';

export function ImportRunScreen() {
  const { state, chooseFile, applyTiming } = useGpxImport();
  const chooseAnother = { label: 'Choose another file', onPress: chooseFile };
  if (state.step === 'review') return <ImportReview imported={state.imported} />;
  if (state.step === 'timing') {
    return <ImportTimingForm onSubmit={(timing) => void applyTiming(state.gpx, timing)} />;
  }
  return (
    <StackLayout title="Import GPX">
      {state.step === 'start' && (
        <>
          <StateCard
            icon={FileDown}
            color="movement"
            title="Bring in a run"
            message="Export an activity as GPX from your watch or another app, then choose the file here. Walks, hikes and rides work too."
            action={{ label: 'Choose a file', onPress: chooseFile }}
          />
          <Notice
            icon={Lock}
            message="The file is read on this phone. Nothing is saved until you have seen the route."
          />
        </>
      )}
      {state.step === 'reading' && <ReadingCard />}
      {state.step === 'failed' && (
        <StateCard
          icon={FileX}
          color="danger"
          title="Couldn’t import this file"
          message={state.message}
          action={chooseAnother}
        />
      )}
      {state.step === 'duplicate' && (
        <>
          <StateCard
            icon={CopyCheck}
            title="You already have this one"
            message="It matches the workout below."
            action={chooseAnother}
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
