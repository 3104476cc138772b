import { getScreenOptions } from './screen-options';

it('pushes a screen above other screens', () => {
  expect(getScreenOptions(['screen', 'screen']).presentation).toBeUndefined();
});

it('fills the display with a screen that a notification opens above a sheet', () => {
  expect(getScreenOptions(['screen', 'sheet', 'screen']).presentation).toBe('fullScreenModal');
});

it('keeps a sheet transparent above another modal', () => {
  expect(getScreenOptions(['full-screen', 'sheet']).presentation).toBe('transparentModal');
});
