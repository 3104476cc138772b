import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DoubleTapGuard, useDoubleTapGuard } from './DoubleTapGuard';
import { Touchable } from './Touchable';

const FIRST_TAP = { pageX: 100, pageY: 700, timestamp: 1000 };

function Form({ onClose }: { onClose: () => void }) {
  const [step, setStep] = useState('first');
  useDoubleTapGuard(step);
  return (
    <>
      <Touchable aria-label="Next step" onPress={() => setStep('second')} />
      <Touchable aria-label="Save" onPress={onClose} />
    </>
  );
}

function Diary({ isInitiallyOpen }: { isInitiallyOpen: boolean }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [drinkCount, setDrinkCount] = useState(0);
  return (
    <>
      <Touchable
        aria-label={`Drinks: ${drinkCount}`}
        onPress={() => setDrinkCount(drinkCount + 1)}
      />
      <Touchable aria-label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && <Form onClose={() => setIsOpen(false)} />}
    </>
  );
}

function renderDiary({ isFormOpen }: { isFormOpen: boolean }) {
  render(
    <DoubleTapGuard>
      <Diary isInitiallyOpen={isFormOpen} />
    </DoubleTapGuard>,
  );
}

/** fireEvent has no capture phase, so this asks the guard first, as the responder system does. */
function tapButton(name: string | RegExp, touch: Partial<typeof FIRST_TAP> = {}) {
  const event = { nativeEvent: { ...FIRST_TAP, ...touch } };
  if (screen.root.props.onStartShouldSetResponderCapture(event)) return;
  fireEvent.press(screen.getByRole('button', { name }));
}

it.each([
  ['at the same position', { timestamp: 1100 }, 'Drinks: 0'],
  ['400 ms later', { timestamp: 1400 }, 'Drinks: 0'],
  ['401 ms later', { timestamp: 1401 }, 'Drinks: 1'],
  ['40 points away', { timestamp: 1100, pageY: 660 }, 'Drinks: 0'],
  ['41 points away', { timestamp: 1100, pageY: 659 }, 'Drinks: 1'],
])('after Save closes a form, a tap %s (%j) leaves %s', (_description, touch, expectedText) => {
  renderDiary({ isFormOpen: true });
  tapButton('Save');

  tapButton(/^Drinks/, touch);

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

it('drops a second tap on a form that the first one opened', () => {
  renderDiary({ isFormOpen: false });
  tapButton('Open');

  tapButton('Save', { timestamp: 1100 });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('drops a second tap after the first one changed the content key', () => {
  renderDiary({ isFormOpen: true });
  tapButton('Next step');

  tapButton('Save', { timestamp: 1100 });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('passes repeated taps on a control that stays', () => {
  renderDiary({ isFormOpen: true });

  tapButton(/^Drinks/);
  tapButton(/^Drinks/, { timestamp: 1100 });

  expect(screen.getByRole('button', { name: 'Drinks: 2' })).toBeOnTheScreen();
});

it('does not extend the interval by a dropped tap', () => {
  renderDiary({ isFormOpen: true });
  tapButton('Save');
  tapButton(/^Drinks/, { timestamp: 1300 });

  tapButton(/^Drinks/, { timestamp: 1600 });

  expect(screen.getByRole('button', { name: 'Drinks: 1' })).toBeOnTheScreen();
});

it("passes a screen reader's activation, which is a press without a touch", () => {
  renderDiary({ isFormOpen: true });
  tapButton('Save');

  fireEvent.press(screen.getByRole('button', { name: /^Drinks/ }));

  expect(screen.getByRole('button', { name: 'Drinks: 1' })).toBeOnTheScreen();
});
