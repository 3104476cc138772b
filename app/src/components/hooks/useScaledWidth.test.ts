import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useScaledWidth } from './useScaledWidth';

async function getScaledWidth(width: number, screen: { width: number; fontScale: number }) {
  Dimensions.set({ window: { ...screen, height: 844, scale: 2 } });
  const { result } = await renderHook(() => useScaledWidth(width));
  return result.current;
}

test('a width grows with the system text size', async () => {
  expect(await getScaledWidth(100, { width: 390, fontScale: 1.5 })).toBe(150);
});

test('a width stops growing at the scale at which text does', async () => {
  expect(await getScaledWidth(100, { width: 390, fontScale: 3.1 })).toBe(200);
});

test('a width never exceeds the content of a narrow screen', async () => {
  expect(await getScaledWidth(156, { width: 320, fontScale: 2 })).toBe(288);
});
