import { groupBy } from '../lists/group-by';
import { foldText } from '../text/fold-text';
import type { CatalogueTest } from './types';

export const MAX_TEST_COUNT = 20;

/** Returns the tests in which every word of `query` starts a word, ignoring case and accents. */
export function searchTests(tests: readonly CatalogueTest[], query: string): CatalogueTest[] {
  const splitWords = (text: string) =>
    foldText(text)
      .split(/[\s,.()/-]+/)
      .filter(Boolean);
  const queryWords = splitWords(query);
  return tests.filter(({ name, category, description, contents }) => {
    const words = splitWords([name, category, description, ...contents].join(' '));
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}

/** Keeps the catalogue's order. */
export function groupByCategory(tests: readonly CatalogueTest[]): [string, CatalogueTest[]][] {
  return [...groupBy(tests, ({ category }) => category)];
}

/** Omits the ids that the catalogue no longer offers. */
export function selectTests(tests: readonly CatalogueTest[], ids: string[]): CatalogueTest[] {
  return tests.filter(({ id }) => ids.includes(id));
}

export function findIncludingPackage(
  selectedTests: readonly CatalogueTest[],
  test: CatalogueTest,
): CatalogueTest | undefined {
  return selectedTests.find(({ included_test_ids }) => included_test_ids.includes(test.id));
}

/** A package replaces the tests that it includes, so that none is paid for twice. */
export function toggleTest(
  selectedTests: readonly CatalogueTest[],
  test: CatalogueTest,
): CatalogueTest[] {
  const otherTests = selectedTests.filter(({ id }) => id !== test.id);
  if (otherTests.length < selectedTests.length) return otherTests;
  if (findIncludingPackage(selectedTests, test)) return otherTests;
  return [...otherTests.filter(({ id }) => !test.included_test_ids.includes(id)), test];
}

export function sumPrices(tests: readonly { price_minor: number }[]): number {
  return tests.reduce((total, { price_minor }) => total + price_minor, 0);
}
