import { createTurnQueue } from './turnQueue';

it('resumes a task with a longer delay less often', async () => {
  const waitForTurn = createTurnQueue(() => new Promise((resolve) => setImmediate(resolve)));
  let order = '';
  async function runTask(name, delayTurnCount) {
    while (order.length < 10) {
      await waitForTurn(delayTurnCount);
      order += name;
    }
  }
  await Promise.all([runTask('a', 0), runTask('b', 4)]);
  expect(order).toMatch(/^(a{4,5}b){2}/);
});
