import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type {
  CameraPermission,
  PulseScannerProps,
  ScanOutcome,
  ScanProgress,
} from '@/device/pulse-camera';
import { createEmitter } from '@/lib/events/emitter';

/** Call `reportProgress` and `finishScan` inside `act`. They reach the mounted Scanner. */
export function createTestPulseCamera() {
  const progressEvents = createEmitter<ScanProgress>();
  const outcomes = createEmitter<ScanOutcome>();

  function Scanner({ style, onProgress, onFinish }: PulseScannerProps) {
    const handleProgress = useEffectEvent(onProgress);
    const handleOutcome = useEffectEvent(onFinish);
    useEffect(() => progressEvents.subscribe((progress) => handleProgress(progress)), []);
    useEffect(() => outcomes.subscribe((outcome) => handleOutcome(outcome)), []);
    return <View testID="pulse-scanner" style={style} />;
  }

  const camera = {
    permission: 'undetermined' as CameraPermission,
    permissionAfterRequest: 'granted' as CameraPermission,
    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.permissionAfterRequest),
    Scanner,
    reportProgress: progressEvents.emit,
    finishScan: outcomes.emit,
  };
  return camera;
}
