import { useMemo, useState } from 'react';

import { getMonthRange } from '@/lib/time/calendar';
import type { EntityName, LocalRecord } from '@/services/records/entities';
import { MAX_DATE } from '@/services/records/record-queries';

import { useRecordMonths, useRecordSelector } from './records';

const DEFAULT_PAGE_SIZE = 60;

interface PagedRecords<E extends EntityName> {
  /** Oldest first. */
  records: readonly LocalRecord<E>[];
  loadMore: () => void;
}

const includeAll = () => true;

/**
 * Reads whole months, newest first, until they hold `pageSize` of the records that `isIncluded`
 * accepts; `loadMore` adds a page.
 */
export function usePagedRecords<E extends EntityName>(
  entity: E,
  isIncluded: (record: LocalRecord<E>) => boolean = includeAll,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedRecords<E> {
  const [minimumCount, setMinimumCount] = useState(pageSize);
  const months = useRecordMonths(entity);
  const loadedRecords = useRecordSelector((store) => {
    let firstDate = MAX_DATE;
    let recordCount = 0;
    for (const month of [...months].reverse()) {
      if (recordCount >= minimumCount) break;
      const { fromDate, toDate } = getMonthRange(month);
      recordCount += store.listRange(entity, fromDate, toDate).filter(isIncluded).length;
      firstDate = fromDate;
    }
    return store.listRange(entity, firstDate, MAX_DATE);
  });
  const records = useMemo(() => loadedRecords.filter(isIncluded), [loadedRecords, isIncluded]);
  return { records, loadMore: () => setMinimumCount(records.length + pageSize) };
}
