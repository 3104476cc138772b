import { getMonth } from '@/lib/time/calendar';
import type { RowTable } from './row-table';
import { getRejection, UNDATED, type RowData, type StoredRow } from './stored-row';

export const MAX_DATE = '9999-12-31';

interface UntypedRecord {
  id: string;
  data: RowData;
  rejection: ReturnType<typeof getRejection>;
}

function getOrCompute<Value>(
  cache: Map<string, unknown>,
  key: string,
  compute: () => Value,
): Value {
  if (!cache.has(key)) cache.set(key, compute());
  return cache.get(key) as Value;
}

/** The reads of one entity. A result keeps its identity until a record of that entity changes. */
export class RecordQueries {
  private readonly results = new Map<string, unknown>();
  // Kept per month, so that a save does not sort the whole history again.
  private readonly resultsByMonth = new Map<string, Map<string, unknown>>();
  private readonly records = new WeakMap<StoredRow, UntypedRecord>();

  constructor(private readonly table: RowTable) {
    table.changes.subscribe(({ months }) => {
      if (months.size > 0) this.results.clear();
      months.forEach((month) => this.resultsByMonth.delete(month));
    });
  }

  getRecord(id: string): UntypedRecord | null {
    return getOrCompute(this.results, `record/${id}`, () => {
      const row = this.table.getRow(id);
      return row?.data ? this.toRecord(id, row) : null;
    });
  }

  listRange(fromDate = UNDATED, toDate = MAX_DATE): readonly UntypedRecord[] {
    return getOrCompute(this.results, `range/${fromDate}/${toDate}`, () => {
      const firstMonth = getMonth(fromDate);
      return this.table
        .listIndexedMonths()
        .filter((month) => month >= firstMonth && month <= toDate)
        .flatMap((month) => this.listMonth(month, fromDate, toDate));
    });
  }

  listMonths(): readonly string[] {
    return getOrCompute(this.results, 'months', () =>
      this.table
        .listIndexedMonths()
        .filter((month) => !UNDATED.startsWith(month))
        .filter((month) => this.table.hasArchivedMonth(month) || this.hasRecordsInMonth(month)),
    );
  }

  listMonthSummaries(): readonly { month: string; summary: unknown }[] {
    return getOrCompute(this.results, 'summaries', () =>
      this.table.listIndexedMonths().map((month) => this.getMonthSummary(month)),
    );
  }

  hasRecords(): boolean {
    return getOrCompute(this.results, 'exists', () =>
      // Newest first, because the latest quarter's file is the most likely to be open.
      [...this.table.listIndexedMonths()].reverse().some((month) => this.hasRecordsInMonth(month)),
    );
  }

  private getMonthResults(month: string): Map<string, unknown> {
    return getOrCompute(this.resultsByMonth, month, () => new Map<string, unknown>());
  }

  private getMonthSummary(month: string): { month: string; summary: unknown } {
    const { definition, monthSummaries } = this.table;
    const computeSummary = () =>
      definition.summarizeMonth?.(this.listMonth(month, UNDATED, MAX_DATE));
    return getOrCompute(this.getMonthResults(month), 'summary', () => ({
      month,
      summary: monthSummaries.getOrCompute(month, computeSummary),
    }));
  }

  private hasRecordsInMonth(month: string): boolean {
    return !this.table.iterateMonth(month, UNDATED, MAX_DATE).next().done;
  }

  private listMonth(month: string, fromDate: string, toDate: string): UntypedRecord[] {
    const firstDate = fromDate > `${month}-00` ? fromDate : `${month}-00`;
    const lastDate = toDate < `${month}-31` ? toDate : `${month}-31`;
    return getOrCompute(this.getMonthResults(month), `${firstDate}/${lastDate}`, () =>
      [...this.table.iterateMonth(month, firstDate, lastDate)]
        .map(([id, row]) => {
          const record = this.toRecord(id, row);
          const sortKey = this.table.definition.getSortKey?.(record.data) ?? '';
          return { record, sortKey: `${row.date} ${sortKey} ${id}` };
        })
        .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
        .map(({ record }) => record),
    );
  }

  private toRecord(id: string, row: StoredRow): UntypedRecord {
    let record = this.records.get(row);
    if (!record) {
      record = { id, data: row.data as RowData, rejection: getRejection(row) };
      this.records.set(row, record);
    }
    return record;
  }
}
