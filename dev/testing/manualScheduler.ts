import type { Scheduler } from '@/services/scheduler/scheduler';

const MS_PER_READING = 1;

export interface ManualScheduler extends Scheduler {
  /** Suspends each computation at its next yield. Returns the function that resumes them. */
  pauseWork(): () => void;
}

/** Its time advances with each reading, so a search does the same work on every machine. */
export function createManualScheduler(): ManualScheduler {
  let timeMs = 0;
  let resumption = Promise.resolve();
  return {
    getTimeMs: () => (timeMs += MS_PER_READING),
    yieldToEventLoop: () => resumption,
    pauseWork() {
      let resumeWork = () => {};
      resumption = new Promise((resolve) => (resumeWork = resolve));
      return resumeWork;
    },
  };
}
