import type { StepAccess } from '@/device/steps';
import { createEmitter } from '@/lib/events/emitter';
import { toCalendarDate } from '@/lib/time/calendar';

function createTestSource(access: StepAccess) {
  const source = {
    access,
    getAccess: async () => source.access,
    requestAccess: jest.fn(async (): Promise<StepAccess> => source.access),
  };
  return source;
}

/** An iPhone by default. Set `access` on either source, and fill `history.countsByDate`. */
export function createTestSteps() {
  const countsByDate = new Map<string, number>();
  const liveSteps = createEmitter<number>();
  return {
    history: Object.assign(createTestSource('granted'), {
      countsByDate,
      readCount: jest.fn(async (start: Date) => countsByDate.get(toCalendarDate(start)) ?? null),
    }),
    live: Object.assign(createTestSource('unavailable'), {
      subscribe: liveSteps.subscribe,
      takeSteps: liveSteps.emit,
    }),
    openSettings: jest.fn(async () => undefined),
  };
}
