import { afterAll, describe, expect, test } from 'vitest';

import { createContent } from '@/stores/testing/projectSteps';

import { setUpTestServer } from '../support/setUpTestServer';
import { createOracle } from './oracle';
import { runSimulation } from './runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const server = await setUpTestServer();

describe('three devices on a faulty network', () => {
  const totals: Record<string, number> = {};

  afterAll(() => {
    if (process.env.SIMULATION_SEED_COUNT) console.table(totals);
  });

  test.each(SEEDS)('seed %i has no lost edit, divergence or spurious copy', async (seed) => {
    const { violations, counts } = await runSimulation(server, seed);
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    expect(violations).toEqual([]);
  });
});

describe('the oracle', () => {
  const original = createContent('Kitchen', ['a']);
  const edited = createContent('Kitchen', ['a', 'b']);

  test('reports a save that the deleting maker never saw', () => {
    const oracle = createOracle();
    oracle.recordSave(edited);
    oracle.recordDeletion('id', original);
    oracle.checkFinalProjects([]);
    expect(oracle.violations).toEqual(['lost edit: a,b,Kitchen']);
  });

  test('reports a rename that was overwritten', () => {
    const oracle = createOracle();
    oracle.recordRename(original, 'Pantry');
    oracle.checkFinalProjects([edited]);
    expect(oracle.violations).toEqual(['lost edit: a,Pantry,Kitchen']);
  });

  test('reports a conflict copy that the winner builds on', () => {
    const oracle = createOracle();
    oracle.checkConflictCopy('id', original, edited);
    expect(oracle.violations).toEqual(['spurious copy: a,Kitchen']);
  });
});
