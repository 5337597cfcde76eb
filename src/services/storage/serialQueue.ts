import noop from 'lodash/noop';

export interface SerialQueue {
  /** Runs `task` after every earlier task has settled, and returns its result. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = tail.then(task);
      tail = result.catch(noop);
      return result;
    },
  };
}
