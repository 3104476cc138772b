import { useMutation } from '@tanstack/react-query';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Notice } from '@/components/feedback/Notice';
import { FieldError } from '@/components/forms/FieldError';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { type SharedSummary, SUMMARY_TOPICS, type SummaryTopic } from '@/lib/consultations/summary';
import { useAppNavigation, useRouteParameters } from '@/navigation/hooks';
import { getData } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/error-messages';
import { useChatService } from '@/stores/chat';
import { useDevice } from '@/stores/device';
import { useApi } from '@/stores/session';

import { SummaryCard } from './SummaryCard';
import { TOPICS } from './topics';
import { TopicTile } from './TopicTile';
import { useSummary } from './useSummary';

const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

function useShareSummary(consultationId: string) {
  const api = useApi();
  const chat = useChatService();
  const { random } = useDevice();
  // Retrying the same figures repeats the id, so a lost reply cannot share them twice.
  const clientIdsByContent = useRef(new Map<string, string>());
  return useMutation({
    mutationFn: (summary: SharedSummary) => {
      const content = JSON.stringify(summary);
      const clientId = clientIdsByContent.current.get(content) ?? random.createUuid();
      clientIdsByContent.current.set(content, clientId);
      return getData(
        api.POST('/consultations/{consultation_id}/summaries', {
          params: { path: { consultation_id: consultationId } },
          body: { client_id: clientId, summary },
        }),
      );
    },
    onSuccess: (message) => chat.receiveMessage(message),
  });
}

export function ShareSummaryScreen() {
  const navigation = useAppNavigation();
  const { consultationId, professionalName } = useRouteParameters<'ShareSummary'>();
  const [topics, setTopics] = useState<SummaryTopic[]>([]);
  const [dayCount, setDayCount] = useState(30);
  const summary = useSummary(topics, dayCount);
  const share = useShareSummary(consultationId);
  const emptyTopics = topics.filter((topic) => !summary[topic]);
  const hasFigures = topics.length > emptyTopics.length;

  function toggleTopic(topic: SummaryTopic) {
    setTopics(
      topics.includes(topic) ? topics.filter((other) => other !== topic) : [...topics, topic],
    );
  }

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
            onPress={() => toggleTopic(topic)}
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
