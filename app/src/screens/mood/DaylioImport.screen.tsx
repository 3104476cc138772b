import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { IllustratedCard } from '@/components/IllustratedCard';
import { useColor } from '@/components/theme/colors';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { ExportSteps } from './components/import/ExportSteps';
import { ImportPreview } from './components/import/ImportPreview';
import { MoodMosaic } from './components/MoodMosaic';
import { DistributionCard } from './components/patterns/DistributionCard';
import { useDaylioImport } from './hooks/useDaylioImport';

const TITLE = 'Import from Daylio';
const BADGE_SIZE = 72;

export function DaylioImportScreen() {
  const navigation = useAppNavigation();
  const { state, chooseFile, importEntries } = useDaylioImport();
  const chooseButton = <Button label="Choose a file" onPress={chooseFile} />;

  switch (state.phase) {
    case 'idle':
      return (
        <StackLayout title={TITLE} footer={chooseButton}>
          <IllustratedCard
            drawing={<MoodMosaic />}
            badge={<IconBadge isSolid icon={FileUp} size={BADGE_SIZE} />}
            title="Bring your history along"
            message="Your moods, activities and notes become check-ins."
          />
          <ExportSteps />
        </StackLayout>
      );
    case 'reading':
      return <BusyStep title="Reading your file" message="Years of entries can take a moment." />;
    case 'preview':
      return (
        <ImportPreview
          plan={state.plan}
          onChooseFile={chooseFile}
          onImport={(scoreByLabel) => importEntries(state.plan, scoreByLabel)}
        />
      );
    case 'saving':
      return (
        <BusyStep
          title="Adding your check-ins"
          message={`${formatInteger(state.savedCount)} of ${formatInteger(state.entryCount)} so far`}
        />
      );
    case 'finished':
      return (
        <StackLayout
          title={TITLE}
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          <IllustratedCard
            drawing={<MoodMosaic />}
            badge={<IconBadge isSolid icon={Check} size={BADGE_SIZE} />}
            title={`${formatCount(state.entryCount, 'check-in')} imported`}
            message="You'll find them in your calendar and journal."
          />
          <DistributionCard distribution={state.distribution} />
        </StackLayout>
      );
    case 'failed':
      return (
        <StackLayout title={TITLE} footer={chooseButton}>
          <IllustratedCard
            drawing={<MoodMosaic isEmpty />}
            badge={<IconBadge isSolid icon={FileX} color="danger" size={BADGE_SIZE} />}
            title={state.title}
            message={state.message}
          />
          <ExportSteps />
        </StackLayout>
      );
  }
}

function BusyStep({ title, message }: { title: string; message: string }) {
  const spinnerColor = useColor('accent');
  return (
    <StackLayout title={TITLE}>
      <View role="status">
        <IllustratedCard
          drawing={<MoodMosaic isEmpty />}
          badge={<ActivityIndicator size="large" color={spinnerColor} />}
          title={title}
          message={message}
        />
      </View>
    </StackLayout>
  );
}
