import { z } from 'zod';
import { createMemoryStorage } from '../../../test/memory-storage';
import { createValueStore, defineAccountValue } from './value-store';

const DRAFT = defineAccountValue('draft', z.object({ text: z.string() }));

const openInstance = () => createMemoryStorage().open('test');

it('returns the same object until the value changes', () => {
  const values = createValueStore(openInstance());

  values.set(DRAFT, { text: 'Hello' });

  expect(values.get(DRAFT)).toBe(values.get(DRAFT));
});

it('returns null after a value is removed', () => {
  const values = createValueStore(openInstance());
  values.set(DRAFT, { text: 'Hello' });

  values.remove(DRAFT);

  expect(values.get(DRAFT)).toBeNull();
});

it('returns null for a value that fails its schema', () => {
  const values = createValueStore(openInstance());

  values.set(defineAccountValue('draft', z.number()), 4);

  expect(values.get(DRAFT)).toBeNull();
});

it('sees a write made through another store on the same storage', () => {
  const instance = openInstance();
  const values = createValueStore(instance);
  values.get(DRAFT);

  createValueStore(instance).set(DRAFT, { text: 'From a background task' });

  expect(values.get(DRAFT)).toEqual({ text: 'From a background task' });
});

it.each([
  ['chat/draft/', true],
  ['labs/', false],
])('has a value under the prefix %s: %p', (prefix, expected) => {
  const values = createValueStore(openInstance());

  values.set(defineAccountValue('chat/draft/a', z.string()), 'Hello');

  expect(values.hasPrefix(prefix)).toBe(expected);
});
