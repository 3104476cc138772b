import { fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

let shouldThrow;

function Content() {
  if (shouldThrow) throw RENDER_ERROR;
  return <Text>Today</Text>;
}

function renderFailingContent() {
  const onError = jest.fn();
  shouldThrow = true;
  render(
    <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </HeroUINativeProvider>,
  );
  return onError;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('reports a render error', () => {
  expect(renderFailingContent()).toHaveBeenCalledWith(RENDER_ERROR);
});

test('renders its content again after Start again', () => {
  renderFailingContent();
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
