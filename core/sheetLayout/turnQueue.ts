interface WaitingTask {
  dueTurn: number;
  resume: () => void;
}

/**
 * Lets concurrent tasks take one turn of the event loop each. A task that waits with a greater
 * `delayTurnCount` is resumed less often, and no turn stays unused.
 */
export function createTurnQueue(yieldToEventLoop: () => Promise<void>) {
  const tasks: WaitingTask[] = [];
  let turn = 0;
  let lastTurn = Promise.resolve();

  function resumeEarliestTask(): void {
    turn++;
    tasks.sort((first, second) => first.dueTurn - second.dueTurn);
    tasks.shift()?.resume();
  }

  return function waitForTurn(delayTurnCount: number): Promise<void> {
    lastTurn = lastTurn.then(yieldToEventLoop).then(resumeEarliestTask);
    return new Promise((resume) => tasks.push({ dueTurn: turn + delayTurnCount, resume }));
  };
}
