import { ListGroup } from '@/components/ListGroup';
import { computeClockScale, computeNightSpans } from '@/lib/sleep/night-spans';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalRecord } from '@/services/records/entities';

import { NightRow } from './NightRow';

/** Lists one or more `records`, given oldest first, with the newest at the top. */
export function NightList({ records }: { records: readonly LocalRecord<'sleep_entry'>[] }) {
  const navigation = useAppNavigation();
  const newestFirst = [...records].reverse();
  const spans = computeNightSpans(newestFirst.map(({ data }) => data));
  const scale = computeClockScale(spans);
  return (
    <ListGroup>
      {spans.map((span, index) => {
        const entryId = newestFirst[index]?.id;
        return (
          <NightRow
            key={entryId}
            span={span}
            scale={scale}
            onPress={() => navigation.navigate('SleepEntry', { entryId })}
          />
        );
      })}
    </ListGroup>
  );
}
