import type { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { isUnlit } from '@/lib/heart-rate/frames';
import { SCAN_DURATION_SECONDS, type ScanOutcome, type ScanProgress } from '../pulse-camera';
import { appState } from './app-state';
import { readVideoSamples } from './video-frames';

/** Lets automatic exposure adapt to the torch. */
const EXPOSURE_DELAY_MS = 2000;
const PROGRESS_INTERVAL_MS = 250;
const RECORDING_TIMEOUT_MS = (SCAN_DURATION_SECONDS + 10) * 1000;
const MIN_RECORDED_MS = (SCAN_DURATION_SECONDS - 2) * 1000;
/** Where expo-camera and expo-image-manipulator write. Only the scan uses these libraries. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];

interface ScanOptions {
  camera: Pick<CameraView, 'recordAsync' | 'stopRecording'>;
  signal: AbortSignal;
  onProgress(progress: ScanProgress): void;
}

/** A rejected `recordAsync` leaves a file without reporting its URI, so whole directories go. */
export function deleteScanFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** On iOS, `recordAsync` never settles when the video output is already busy. */
function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error(`No result in ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Resolves to the file's URI, or to null when the recording was stopped early. */
async function recordVideo({ camera, signal, onProgress }: ScanOptions): Promise<string | null> {
  const startMs = performance.now();
  const reportProgress = () => {
    const fraction = (performance.now() - startMs) / (SCAN_DURATION_SECONDS * 1000);
    onProgress({ phase: 'recording', fraction: Math.min(1, fraction) });
  };
  let isStopped = false;
  const stopRecording = () => {
    isStopped = true;
    camera.stopRecording();
  };
  reportProgress();
  const interval = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  const unsubscribe = appState.subscribe((state) => state === 'background' && stopRecording());
  signal.addEventListener('abort', stopRecording);
  try {
    const video = await withTimeout(
      camera.recordAsync({ maxDuration: SCAN_DURATION_SECONDS }),
      RECORDING_TIMEOUT_MS,
    );
    return isStopped ? null : (video?.uri ?? null);
  } catch (error) {
    // iOS can end the capture session before it reports the move to the background.
    if (isStopped || appState.getState() !== 'active') return null;
    throw error;
  } finally {
    clearInterval(interval);
    unsubscribe();
    signal.removeEventListener('abort', stopRecording);
  }
}

async function captureSamples(options: ScanOptions): Promise<ScanOutcome> {
  const { signal, onProgress } = options;
  await new Promise((resolve) => setTimeout(resolve, EXPOSURE_DELAY_MS));
  if (signal.aborted || appState.getState() === 'background') return { status: 'interrupted' };
  const uri = await recordVideo(options);
  if (uri === null) return { status: 'interrupted' };

  const reportAnalysis = (fraction: number) => onProgress({ phase: 'analyzing', fraction });
  reportAnalysis(0);
  const samples = await readVideoSamples(uri, signal, reportAnalysis);
  // An interruption can resolve `recordAsync` normally, with a shorter file.
  if ((samples.at(-1)?.timeMs ?? 0) < MIN_RECORDED_MS) return { status: 'interrupted' };
  // expo-camera ignores `enableTorch` on a phone without a torch, and has no way to ask for one.
  return isUnlit(samples) ? { status: 'no_torch' } : { status: 'completed', samples };
}

let activeScan: ScanOptions | null = null;

/** Records and reads one scan on a ready camera, and then deletes its files. Never rejects. */
export function runScan(options: ScanOptions): Promise<ScanOutcome> {
  activeScan = options;
  return captureSamples(options)
    .finally(() => {
      // A cancelled scan can end during the next one, which then deletes the files of both.
      if (activeScan === options) activeScan = null;
      if (activeScan === null) deleteScanFiles();
    })
    .catch((error: unknown) => ({ status: 'failed', error }));
}
