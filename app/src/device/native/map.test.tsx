import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { Polyline as SvgPolyline } from 'react-native-svg';

import { selectMapView } from './map';

const mockAnimateCamera = jest.fn();
const mockMount = jest.fn();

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
  Marker: () => null,
  Polyline: jest.fn(() => null),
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

  screen.rerender(<MapView {...props} region={movedRegion} />);

  expect(mockAnimateCamera).toHaveBeenLastCalledWith({
    center: { latitude: 60.001, longitude: 13 },
  });
});

test('a free camera stays where it is', () => {
  const MapView = selectFor('ios');
  render(<MapView {...props} cameraMode="free" />);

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
