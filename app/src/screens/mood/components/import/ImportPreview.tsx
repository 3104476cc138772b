import { FlashList } from '@shopify/flash-list';
import { cn } from 'heroui-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Figure } from '@/components/Figure';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import type { DaylioImportPlan } from '@/lib/daylio/import-plan';
import { formatCount, formatInteger } from '@/lib/numbers/format';
import { formatDate } from '@/lib/time/format';

import { FaceButtons } from '../FaceButtons';

interface ImportPreviewProps {
  plan: DaylioImportPlan;
  onChooseFile: () => void;
  onImport: (scoreByLabel: ReadonlyMap<string, number>) => void;
}

export function ImportPreview({ plan, onChooseFile, onImport }: ImportPreviewProps) {
  const { newEntries, unknownLabels, rejectedRows } = plan;
  const [scoreByLabel, setScoreByLabel] = useState(new Map<string, number>());
  const unscoredCount = unknownLabels.filter(({ label }) => !scoreByLabel.has(label)).length;

  const header = (
    <View className="gap-3 pb-3">
      <PlanSummary plan={plan} />
      {unknownLabels.length > 0 && (
        <Card className="gap-4">
          <CardHeader title="Your own moods" subtitle="Pick the face that fits each one" />
          {unknownLabels.map(({ label, entryCount }) => (
            <View key={label} className="gap-1.5 border-separator border-t pt-3">
              <Text variant="label">
                {label}{' '}
                <Text variant="caption">· {formatCount(entryCount, 'entry', 'entries')}</Text>
              </Text>
              <FaceButtons
                label={`Face for ${label}`}
                role="radio"
                selectedScores={[scoreByLabel.get(label) ?? []].flat()}
                onPress={(score) => setScoreByLabel(new Map(scoreByLabel).set(label, score))}
              />
            </View>
          ))}
        </Card>
      )}
      {rejectedRows.length > 0 && <SectionHeader isSmall title="Rows that will be left out" />}
    </View>
  );

  return (
    <StackLayout
      title="Import preview"
      isScrollable={false}
      footer={
        newEntries.length === 0 ? (
          <Button variant="secondary" label="Choose another file" onPress={onChooseFile} />
        ) : (
          <Button
            label={
              unscoredCount > 0
                ? `Pick a face for ${formatCount(unscoredCount, 'mood')}`
                : `Import ${formatCount(newEntries.length, 'check-in')}`
            }
            isDisabled={unscoredCount > 0}
            onPress={() => onImport(scoreByLabel)}
          />
        )
      }
    >
      <FlashList
        data={rejectedRows}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <View
            accessible
            className={cn(
              'flex-row gap-3 bg-surface px-4 py-2',
              index === 0 && 'rounded-t-3xl pt-4',
              index === rejectedRows.length - 1 && 'rounded-b-3xl pb-4',
            )}
          >
            <Text variant="label" className="min-w-16 tabular-nums">
              Line {item.line}
            </Text>
            <Text className="flex-1 text-muted">{item.reason}</Text>
          </View>
        )}
      />
    </StackLayout>
  );
}

function PlanSummary({ plan }: { plan: DaylioImportPlan }) {
  const { newEntries, alreadyImportedCount, rejectedRows } = plan;
  const [first, last] = [newEntries[0], newEntries.at(-1)];
  return (
    <Card glow={{ color: 'mood' }}>
      <CardHeader
        title={first ? 'Ready to import' : 'Nothing new in this file'}
        subtitle={
          first &&
          last &&
          `${formatDate(first.date, 'd MMM yyyy')} – ${formatDate(last.date, 'd MMM yyyy')}`
        }
      />
      <View className="flex-row gap-3">
        <Figure className="flex-1" value={formatInteger(newEntries.length)} caption="New" />
        <Figure
          className="flex-1"
          value={formatInteger(alreadyImportedCount)}
          caption="Already here"
        />
        <Figure className="flex-1" value={formatInteger(rejectedRows.length)} caption="Left out" />
      </View>
    </Card>
  );
}
