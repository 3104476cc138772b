import { useDevice } from '@/stores/device';

import { useToasts } from '../feedback/useToasts';

/** Returns a function that runs a storage `write`, and returns false after showing its error. */
export function useTryWrite(): (write: () => void) => boolean {
  const { haptics } = useDevice();
  const { showError } = useToasts();
  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      haptics.play('error');
      showError(error);
      return false;
    }
  };
}
