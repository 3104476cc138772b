import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type {
  CameraPermission,
  PulseCamera,
  PulseScannerProps,
  ScanOutcome,
} from '../pulse-camera';
import { deleteScanFiles, runScan } from './pulse-scan';

const CAMERA_TIMEOUT_MS = 10_000;

function toPermission({ status, granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function Scanner({ style, onProgress, onFinish }: PulseScannerProps) {
  const cameraRef = useRef<CameraView>(null);
  const [stage, setStage] = useState<'starting' | 'scanning' | 'finished'>('starting');
  const [isRecorded, setIsRecorded] = useState(false);

  const finishScan = (outcome: ScanOutcome) => {
    if (stage === 'finished') return;
    setStage('finished');
    onFinish(outcome);
  };
  const handleOutcome = useEffectEvent(finishScan);
  const handleProgress = useEffectEvent(onProgress);

  useEffect(() => {
    if (stage !== 'starting') return;
    handleProgress({ phase: 'preparing', fraction: 0 });
    const timeout = setTimeout(() => {
      const error = new Error(`Camera not ready within ${CAMERA_TIMEOUT_MS} ms`);
      handleOutcome({ status: 'failed', error });
    }, CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [stage]);

  useEffect(() => {
    const camera = cameraRef.current;
    if (stage !== 'scanning' || !camera) return;
    const controller = new AbortController();
    const { signal } = controller;
    void runScan({
      camera,
      signal,
      onProgress(progress) {
        if (signal.aborted) return;
        setIsRecorded(progress.phase === 'analyzing');
        handleProgress(progress);
      },
    }).then((outcome) => !signal.aborted && handleOutcome(outcome));
    return () => controller.abort();
  }, [stage]);

  // This SDK defaults to the wide-angle lens, and matches `selectedLens` by its localised name.
  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      mode="video"
      mute
      videoQuality="480p"
      videoStabilizationMode="off"
      enableTorch={stage === 'scanning' && !isRecorded}
      onCameraReady={() => setStage((current) => (current === 'starting' ? 'scanning' : current))}
      onMountError={({ message }) => finishScan({ status: 'failed', error: new Error(message) })}
    />
  );
}

/** Call once at launch: it also deletes what a scan left behind if the app was ended during it. */
export function createPulseCamera(): PulseCamera {
  try {
    deleteScanFiles();
  } catch {
    // The app must still start. The next scan deletes the same files and reports a failure.
  }
  return {
    getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
    Scanner,
  };
}
