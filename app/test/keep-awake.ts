export function createTestKeepAwake() {
  const keepAwake = {
    activeLockCount: 0,
    acquireLock() {
      keepAwake.activeLockCount += 1;
      return () => {
        keepAwake.activeLockCount -= 1;
      };
    },
  };
  return keepAwake;
}
