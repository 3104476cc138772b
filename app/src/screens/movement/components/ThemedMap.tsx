import { useUniwind } from 'uniwind';

import { useColors } from '@/components/theme/colors';
import type { MapViewProps } from '@/device/map';
import { useDevice } from '@/stores/device';

export function ThemedMap(props: Omit<MapViewProps, 'theme' | 'colors'>) {
  const { MapView } = useDevice();
  const { theme } = useUniwind();
  const getColor = useColors(['movement', 'accent', 'foreground', 'surface', 'inset']);
  return (
    <MapView
      {...props}
      theme={theme === 'dark' ? 'dark' : 'light'}
      colors={{
        line: getColor('movement'),
        start: getColor('accent'),
        end: getColor('foreground'),
        markerContrast: getColor('surface'),
        background: getColor('inset'),
      }}
    />
  );
}
