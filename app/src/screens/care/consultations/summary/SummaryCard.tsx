import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { describeSummary, formatSummaryPeriod } from '@/lib/consultations/describe-summary';
import type { SharedSummary } from '@/lib/consultations/summary';

import { TOPICS } from './topics';

interface SummaryCardProps {
  summary: SharedSummary;
  footer?: ReactNode;
}

/** The preview and both parties' chats render this one component, so they cannot differ. */
export function SummaryCard({ summary, footer }: SummaryCardProps) {
  return (
    <Card>
      <View role="group" aria-label="Summary" className="gap-3">
        <View>
          <Text variant="heading" role="heading">
            Summary
          </Text>
          <Text variant="caption">{formatSummaryPeriod(summary)}</Text>
        </View>
        {describeSummary(summary).map(({ topic, lines }) => (
          <View key={topic} className="gap-2 border-separator border-t pt-3">
            <View className="flex-row items-center gap-2">
              <IconBadge icon={TOPICS[topic].icon} color={TOPICS[topic].color} size={28} />
              <Text variant="label">{TOPICS[topic].title}</Text>
            </View>
            {lines.map(({ label, value, detail }) => (
              <View key={label}>
                <View className="flex-row flex-wrap justify-between gap-x-3">
                  <Text>{label}</Text>
                  <Text variant="label">{value}</Text>
                </View>
                {detail ? <Text variant="caption">{detail}</Text> : null}
              </View>
            ))}
          </View>
        ))}
      </View>
      {footer}
    </Card>
  );
}
