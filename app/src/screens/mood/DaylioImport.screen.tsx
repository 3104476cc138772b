import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { StateCard } from '@/components/feedback/StateCard';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useColor } from '@/components/theme/colors';
import { StackLayout } from '@/layouts/Stack.layout';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { useAppNavigation } from '@/navigation/hooks';

import { ImportPreview } from './components/import/ImportPreview';
import { useDaylioImport } from './hooks/useDaylioImport';

const EXPORT_STEPS = [
  'In Daylio, open More, then Export Entries',
  'Choose CSV, and save the file to this phone',
  'Come back here and choose that file',
];

export function DaylioImportScreen() {
  const navigation = useAppNavigation();
  const { state, chooseFile, importEntries } = useDaylioImport();

  if (state.phase === 'preview') {
    return (
      <ImportPreview
        plan={state.plan}
        onChooseFile={chooseFile}
        onImport={(scoreByLabel) => importEntries(state.plan, scoreByLabel)}
      />
    );
  }
  return (
    <StackLayout title="Import from Daylio">
      {state.phase === 'idle' && (
        <StateCard
          icon={FileUp}
          color="mood"
          title="Bring your history along"
          message="Your moods, activities and notes become check-ins. You see a preview before anything is added."
          action={{ label: 'Choose a file', onPress: chooseFile }}
        />
      )}
      {state.phase === 'reading' && <BusyCard message="Reading your file…" />}
      {state.phase === 'saving' && (
        <BusyCard
          message={`Added ${formatInteger(state.savedCount)} of ${formatInteger(state.entryCount)}…`}
        />
      )}
      {state.phase === 'finished' && (
        <StateCard
          icon={Check}
          title={`${formatCount(state.entryCount, 'check-in')} imported`}
          message="You'll find them in your calendar and journal."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      )}
      {state.phase === 'failed' && (
        <StateCard
          icon={FileX}
          color="danger"
          title={state.title}
          message={state.message}
          action={{ label: 'Choose a file', onPress: chooseFile }}
        />
      )}
      {(state.phase === 'idle' || state.phase === 'failed') && <ExportSteps />}
    </StackLayout>
  );
}

function BusyCard({ message }: { message: string }) {
  return (
    <Card className="items-center py-12">
      <ActivityIndicator aria-hidden size="large" color={useColor('mood')} />
      <Text role="status" variant="label">
        {message}
      </Text>
    </Card>
  );
}

function ExportSteps() {
  return (
    <>
      <SectionHeader isSmall title="How to get the file" />
      <ListGroup>
        {EXPORT_STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={step}
            leading={
              <View className="size-9 items-center justify-center rounded-full bg-inset">
                <Text variant="label" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
