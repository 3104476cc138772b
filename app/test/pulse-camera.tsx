import { View } from 'react-native';
import type { CameraPermission, PulseScannerProps } from '@/device/pulse-camera';

export function createTestPulseCamera() {
  const camera = {
    permission: 'undetermined' as CameraPermission,
    permissionAfterRequest: 'granted' as CameraPermission,
    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.permissionAfterRequest),
    Scanner: ({ style }: PulseScannerProps) => <View style={style} />,
  };
  return camera;
}
