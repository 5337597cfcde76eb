import type { Scheduler } from './scheduler';

export const systemScheduler: Scheduler = {
  getTimeMs: () => performance.now(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
