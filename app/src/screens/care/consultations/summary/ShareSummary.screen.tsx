import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { SUMMARY_TOPICS, type SummaryTopic } from '@/lib/consultations/summary';
import { toggleItem } from '@/lib/lists/toggle-item';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getErrorMessage } from '@/services/api/error-messages';

import { SummaryCard } from './SummaryCard';
import { TOPICS } from './topics';
import { TopicTile } from './TopicTile';
import { useShareSummary } from './useShareSummary';
import { useSummary } from './useSummary';

const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

export function ShareSummaryScreen() {
  const navigation = useAppNavigation();
  const { consultationId, professionalName } = useRouteParameters<'ShareSummary'>();
  const [topics, setTopics] = useState<SummaryTopic[]>([]);
  const [dayCount, setDayCount] = useState(30);
  const summary = useSummary(topics, dayCount);
  const share = useShareSummary(consultationId);
  const emptyTopics = topics.filter((topic) => !summary[topic]);
  const hasFigures = topics.length > emptyTopics.length;

  return (
    <StackLayout
      title="Share a summary"
      footer={
        <>
          <FieldError message={share.error && getErrorMessage(share.error)} />
          <Button
            label="Send summary"
            isDisabled={!hasFigures}
            isBusy={share.isPending}
            onPress={() => share.mutate(summary, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      <SectionHeader isSmall title="What to include" />
      <View role="group" aria-label="What to include" className="flex-row flex-wrap gap-2">
        {SUMMARY_TOPICS.map((topic) => (
          <TopicTile
            key={topic}
            topic={topic}
            isSelected={topics.includes(topic)}
            onPress={() => setTopics(toggleItem(topics, topic))}
          />
        ))}
      </View>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {emptyTopics.map((topic) => (
        <Notice
          key={topic}
          icon={CircleDashed}
          message={`${TOPICS[topic].title} has nothing to share from these ${dayCount} days.`}
        />
      ))}
      <SectionHeader isSmall title={`Exactly what ${professionalName} will see`} />
      {hasFigures ? (
        <SummaryCard summary={summary} />
      ) : (
        <Card>
          <CardHeader
            icon={Eye}
            color="muted"
            title="Nothing yet"
            subtitle="Choose what to include, and check it here before you send it."
          />
        </Card>
      )}
      <Notice
        icon={Lock}
        color="accent"
        message="Your journal, routes and camera estimates are never included. The summary won't update, and you can withdraw it at any time."
      />
    </StackLayout>
  );
}
