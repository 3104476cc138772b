import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { encode } from 'jpeg-js';
import { AppState } from 'react-native';
import { createPulseCamera } from './pulse-camera';

const VIDEO_URI = 'cache/Camera/video.mov';

function createNativeState() {
  return {
    files: new Set<string>(),
    unreleasedCount: 0,
    durationSeconds: 30,
    playerStatus: 'readyToPlay',
    requestedTimes: [] as number[],
    jpeg: encodeColor(200, 40, 20),
    isRecordingStalled: false,
    recordingError: null as Error | null,
    stopRecording: null as (() => void) | null,
  };
}
let mockNative: ReturnType<typeof createNativeState>;

function encodeColor(red: number, green: number, blue: number) {
  const data = Array.from({ length: 64 }, () => [red, green, blue, 255]).flat();
  return encode({ width: 8, height: 8, data }, 100).data;
}

function mockCreateSharedObject<Members extends object>(members: Members) {
  mockNative.unreleasedCount += 1;
  return Object.assign(members, { release: () => (mockNative.unreleasedCount -= 1) });
}

function mockRecordVideo({ maxDuration }: { maxDuration: number }) {
  mockNative.files.add(VIDEO_URI);
  return new Promise((resolve, reject) => {
    const { recordingError } = mockNative;
    const finishRecording = () =>
      recordingError ? reject(recordingError) : resolve({ uri: VIDEO_URI });
    mockNative.stopRecording = finishRecording;
    if (!mockNative.isRecordingStalled) setTimeout(finishRecording, maxDuration * 1000);
  });
}

function mockCreatePlayer() {
  const player = mockCreateSharedObject({
    status: 'loading',
    duration: mockNative.durationSeconds,
    addListener(_event: string, listener: (payload: { status: string }) => void) {
      const timeout = setTimeout(() => {
        player.status = mockNative.playerStatus;
        listener({ status: player.status });
      }, 100);
      return { remove: () => clearTimeout(timeout) };
    },
    async generateThumbnailsAsync(times: number[]) {
      if (player.status !== 'readyToPlay') return [];
      mockNative.requestedTimes.push(...times);
      await new Promise((resolve) => setTimeout(resolve, 100));
      return times.map((time) => mockCreateSharedObject({ actualTime: time + 0.005 }));
    },
  });
  return player;
}

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    recordAsync = mockRecordVideo;
    stopRecording = () => mockNative.stopRecording?.();
    render = () => <View testID="camera" {...this.props} />;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockCreatePlayer() }));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => {
    const uri = `cache/ImageManipulator/${mockNative.files.size}.jpg`;
    mockNative.files.add(uri);
    return { uri };
  };
  const renderAsync = async () => mockCreateSharedObject({ saveAsync });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => mockCreateSharedObject({ renderAsync }) },
  };
});
jest.mock('expo-file-system', () => {
  function createEntry(...segments: string[]) {
    const uris = [...mockNative.files].filter((uri) => uri.startsWith(segments.join('/')));
    return {
      exists: uris.length > 0,
      bytes: async () => mockNative.jpeg,
      delete() {
        if (uris.length === 0) throw new Error('Path does not exist');
        uris.forEach((uri) => mockNative.files.delete(uri));
      },
    };
  }
  return { Paths: { cache: 'cache' }, File: createEntry, Directory: createEntry };
});

const advanceSeconds = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const getCamera = () => screen.getByTestId('camera');

function renderScanner() {
  const { Scanner } = createPulseCamera();
  const callbacks = { onProgress: jest.fn(), onFinish: jest.fn() };
  render(<Scanner {...callbacks} />);
  return callbacks;
}

async function runScanFor(seconds: number) {
  const callbacks = renderScanner();
  fireEvent(getCamera(), 'cameraReady');
  await advanceSeconds(seconds);
  return callbacks;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockNative = createNativeState();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createPulseCamera().requestPermission()).toBe(expected);
});

it('yields the mean colour and actual time of 15 frames a second', async () => {
  const { onFinish } = await runScanFor(40);

  const [[{ status, samples }]] = onFinish.mock.calls;
  expect(status).toBe('completed');
  expect(samples).toHaveLength(450);
  expect(samples[0]).toEqual({
    timeMs: 5,
    red: expect.closeTo(200, -1),
    green: expect.closeTo(40, -1),
    blue: expect.closeTo(20, -1),
  });
});

it('requests only times below the duration', async () => {
  await runScanFor(40);

  expect(Math.max(...mockNative.requestedTimes)).toBeCloseTo(29.93);
});

it('reports the progress of each phase', async () => {
  const { onProgress } = await runScanFor(40);

  expect(onProgress).toHaveBeenNthCalledWith(1, { phase: 'preparing', fraction: 0 });
  expect(onProgress).toHaveBeenCalledWith({ phase: 'recording', fraction: 0.5 });
  expect(onProgress).toHaveBeenLastCalledWith({ phase: 'analyzing', fraction: 1 });
});

it('enables the torch from camera readiness until the recording ends', async () => {
  renderScanner();
  expect(getCamera().props.enableTorch).toBe(false);
  fireEvent(getCamera(), 'cameraReady');
  expect(getCamera().props.enableTorch).toBe(true);
  await advanceSeconds(32.5);
  expect(getCamera().props.enableTorch).toBe(false);
});

describe.each([
  ['a full recording', 'completed', {}],
  ['dark frames', 'no_torch', { jpeg: encodeColor(3, 2, 2) }],
  ['a short file', 'interrupted', { durationSeconds: 12 }],
  ['a rejected recording', 'failed', { recordingError: new Error('Recording failed') }],
  ['a recording that never ends', 'failed', { isRecordingStalled: true }],
  ['an unreadable video', 'failed', { playerStatus: 'error' }],
  ['a player that stays loading', 'failed', { playerStatus: 'loading' }],
  ['an unreadable frame', 'failed', { jpeg: new Uint8Array(4) }],
])('after %s', (_name, status, nativeState) => {
  beforeEach(() => Object.assign(mockNative, nativeState));

  it(`finishes once, as ${status}`, async () => {
    const { onFinish } = await runScanFor(45);

    expect(onFinish.mock.calls).toEqual([[expect.objectContaining({ status })]]);
  });

  it('leaves no file or native object', async () => {
    await runScanFor(45);

    expect(mockNative).toMatchObject({ files: new Set(), unreleasedCount: 0 });
  });
});

it.each([
  ['preparation', 1],
  ['recording', 10],
  ['analysis', 32.5],
])('cancels and deletes its files when unmounted during %s', async (_phase, seconds) => {
  const { onFinish } = await runScanFor(seconds);

  screen.unmount();
  await advanceSeconds(1.1);

  expect(mockNative).toMatchObject({ files: new Set(), unreleasedCount: 0 });
  expect(onFinish).not.toHaveBeenCalled();
});

it('is interrupted when the app moves to the background', async () => {
  const { onFinish } = await runScanFor(10);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
  await advanceSeconds(0);

  expect(onFinish).toHaveBeenCalledWith({ status: 'interrupted' });
});

it('fails when the camera cannot be mounted', () => {
  const { onFinish } = renderScanner();

  fireEvent(getCamera(), 'mountError', { message: 'No camera' });

  expect(onFinish).toHaveBeenCalledWith({ status: 'failed', error: new Error('No camera') });
});

it('fails when the camera is not ready within 10 seconds', async () => {
  const { onFinish } = renderScanner();

  await advanceSeconds(10);

  expect(onFinish).toHaveBeenCalledWith({ status: 'failed', error: expect.any(Error) });
});

it('deletes at launch the recording of a scan that never ended', () => {
  mockNative.files.add(VIDEO_URI);

  createPulseCamera();

  expect(mockNative.files.size).toBe(0);
});
