import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMapView, { Polyline } from 'react-native-maps';
import { Polyline as SvgPolyline } from 'react-native-svg';

import { selectMapView } from './map';

const mockAnimateCamera = jest.fn();
const mockMount = jest.fn();

/** Renders a host element whose id is constant for as long as the child is mounted. */
function MockChild() {
  const { createElement, useId } = require('react');
  return createElement('MapChild', { testID: 'map-child', id: useId() });
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateCamera = mockAnimateCamera;
    componentDidMount() {
      mockMount(this.props);
    }
    render() {
      return this.props.children;
    }
  },
  Marker: () => MockChild(),
  Polyline: jest.fn(() => MockChild()),
}));

const start = { lat: 60, lng: 13 };
const end = { lat: 60.001, lng: 13 };
const props = {
  region: { center: start, widthMeters: 1112, heightMeters: 1112 },
  cameraMode: 'following',
  lines: [[start, end]],
  markers: [{ kind: 'start', coordinate: start }],
  theme: 'light',
  colors: {
    line: 'red',
    start: 'green',
    end: 'black',
    markerContrast: 'white',
    background: 'grey',
  },
};
const movedRegion = { ...props.region, center: end };

function selectFor(platform, apiKey) {
  jest.replaceProperty(Platform, 'OS', platform);
  return selectMapView(apiKey);
}

const reportReady = () => act(() => screen.UNSAFE_getByType(NativeMapView).props.onMapReady());
const listChildIds = () => screen.getAllByTestId('map-child').map((child) => child.props.id);

beforeEach(() => jest.clearAllMocks());

test('Android without an API key draws the route without mounting Google Maps', () => {
  const MapView = selectFor('android', undefined);
  render(<MapView {...props} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });

  expect(mockMount).not.toHaveBeenCalled();
  expect(screen.UNSAFE_getByType(SvgPolyline).props.points).toBe('0.0,0.0 0.0,-111.2');
});

test('iOS shows the region on the platform map without an API key', () => {
  const MapView = selectFor('ios', undefined);

  render(<MapView {...props} />);

  expect(mockMount.mock.lastCall[0].initialRegion).toEqual({
    latitude: 60,
    longitude: 13,
    latitudeDelta: expect.closeTo(0.01, 4),
    longitudeDelta: expect.closeTo(0.02, 4),
  });
});

test('a theme change remounts the map', () => {
  const MapView = selectFor('android', 'key');
  render(<MapView {...props} />);

  screen.rerender(<MapView {...props} theme="dark" />);

  expect(mockMount.mock.calls.map(([map]) => map.userInterfaceStyle)).toEqual(['light', 'dark']);
});

test('a following camera moves to the new centre', () => {
  const MapView = selectFor('ios');
  render(<MapView {...props} />);
  reportReady();

  screen.rerender(<MapView {...props} region={movedRegion} />);

  expect(mockAnimateCamera).toHaveBeenLastCalledWith({
    center: { latitude: 60.001, longitude: 13 },
  });
});

test('a free camera stays where it is', () => {
  const MapView = selectFor('ios');
  render(<MapView {...props} cameraMode="free" />);
  reportReady();

  screen.rerender(<MapView {...props} cameraMode="free" region={movedRegion} />);

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test('a new pending line redraws no other line', () => {
  const MapView = selectFor('ios');
  render(<MapView {...props} />);
  Polyline.mockClear();

  screen.rerender(<MapView {...props} pendingLines={[[end, start]]} />);

  expect(Polyline).toHaveBeenCalledTimes(1);
});

test('the camera does not move before the map has applied its initial region', () => {
  const MapView = selectFor('ios');

  render(<MapView {...props} />);

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test('no loading cover hides the route while tiles cannot load', () => {
  const MapView = selectFor('android', 'key');

  render(<MapView {...props} />);

  expect(mockMount.mock.lastCall[0].loadingEnabled).toBeFalsy();
});

test('a map that returns from under another screen is replaced', () => {
  const MapView = selectFor('android', 'key');
  render(<MapView {...props} />);
  reportReady();

  reportReady();

  expect(mockMount).toHaveBeenCalledTimes(2);
});

describe('a growing run only appends children, which Android cannot insert', () => {
  const position = { kind: 'position', coordinate: end };
  const located = { lines: [], markers: [position] };
  const started = {
    lines: [],
    pendingLines: [[start, end]],
    markers: [...props.markers, position],
  };
  const settled = { ...started, lines: [[start, end]] };

  test.each([
    ['with its start marker and first line', located, started],
    ['with a settled line', started, settled],
  ])('%s', (_name, before, after) => {
    const MapView = selectFor('android', 'key');
    render(<MapView {...props} {...before} />);
    const previousIds = listChildIds();

    screen.rerender(<MapView {...props} {...after} />);

    expect(listChildIds().slice(0, previousIds.length)).toEqual(previousIds);
  });
});
