import { useToasts } from '@/components/feedback/useToasts';
import {
  findIncludingPackage,
  MAX_TEST_COUNT,
  selectTests,
  sumPrices,
  toggleTest,
} from '@/lib/labs/catalogue';
import { formatMoney } from '@/lib/labs/money';
import type { CatalogueTest } from '@/lib/labs/types';
import { useDevice } from '@/stores/device';
import { useCatalogue } from '@/stores/lab';

import { useBookingDraft } from './useBookingDraft';

export type TestSelection = ReturnType<typeof useTestSelection>;

/** The draft's tests, at the catalogue's current prices. */
export function useTestSelection() {
  const { haptics } = useDevice();
  const { showMessage } = useToasts();
  const { draft, updateDraft } = useBookingDraft();
  const tests = selectTests(useCatalogue().data ?? [], draft.testIds);
  return {
    tests,
    /** Null while nothing is selected. */
    totalLabel: tests[0] ? formatMoney(sumPrices(tests), tests[0].currency) : null,
    isSelected: (test: CatalogueTest) => draft.testIds.includes(test.id),
    findPackage: (test: CatalogueTest) => findIncludingPackage(tests, test),
    toggleTest(test: CatalogueTest) {
      const testIds = toggleTest(tests, test).map(({ id }) => id);
      if (testIds.length > MAX_TEST_COUNT) {
        showMessage(`A booking holds up to ${MAX_TEST_COUNT} tests.`);
      } else if (updateDraft({ testIds })) {
        haptics.play('selection');
      }
    },
  };
}
