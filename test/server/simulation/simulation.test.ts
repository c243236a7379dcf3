import fc from 'fast-check';
import { setUpCenter } from '../../support/serverTests';
import { runSimulation } from './runSimulation';

const { seed } = fc.readConfigureGlobal();
const operationCount = Number(process.env.SIMULATION_OPERATIONS ?? 450);
const timeoutMs = 60_000 + operationCount * 1000;

const center = setUpCenter();

test(
  `the invariants hold through ${operationCount} random operations with seed ${seed}`,
  async () => {
    const log = await runSimulation(center, seed, operationCount);

    expect(log).toContainEqual(expect.objectContaining({ name: 'bookClass', outcome: 'ok' }));
  },
  timeoutMs,
);
