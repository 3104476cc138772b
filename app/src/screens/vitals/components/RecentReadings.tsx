import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { VitalType } from '@/lib/vitals/reading';
import { useAppNavigation } from '@/navigation/hooks';

import { usePagedReadings } from '../hooks/useReadings';
import { ReadingRow } from './ReadingRow';

const ROW_COUNT = 4;

/** The latest readings, of `type` if given. Renders nothing without one. */
export function RecentReadings({ type }: { type?: VitalType }) {
  const navigation = useAppNavigation();
  const recentRecords = usePagedReadings(type, ROW_COUNT).records.slice(-ROW_COUNT).reverse();
  if (recentRecords.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Recent"
        action={{ label: 'See all', onPress: () => navigation.navigate('VitalHistory', { type }) }}
      />
      <ListGroup>
        {recentRecords.map((record) => (
          <ReadingRow key={record.id} record={record} showsDate />
        ))}
      </ListGroup>
    </>
  );
}
