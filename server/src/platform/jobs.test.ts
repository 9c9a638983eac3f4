import { HOUR_MS, MINUTE_MS } from '@receptionist/contract';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { testServer } from '../testing/testServer';
import { enqueue, type Job, JobRunner } from './jobs';

const server = testServer();
// The server's own runner would claim these tests' jobs.
beforeAll(() => server.jobs.stop());

function runnerFor(job: Job) {
  const runner = new JobRunner(server.platform, [job]);
  runner.start();
  onTestFinished(() => runner.stop());
  return runner;
}

test('of two servers, one runs each job', async () => {
  const ran: number[] = [];
  const job: Job<{ n: number }> = {
    kind: 'count',
    run: async (_platform, { payload }) => void ran.push(payload.n),
  };
  const numbers = Array.from({ length: 60 }, (_, n) => n);
  for (const n of numbers) await enqueue(server.platform.db, job, { n });
  await Promise.all([runnerFor(job).drain(), runnerFor(job).drain()]);
  expect(ran.sort((a, b) => a - b)).toEqual(numbers);
});

test('a job waits for its time, and a second with its id is not added', async () => {
  const job = { kind: 'later', run: vi.fn(async () => {}) };
  const schedule = { id: 'once', runAt: Date.now() + HOUR_MS };
  await enqueue(server.platform.db, job, {}, schedule);
  await enqueue(server.platform.db, job, {}, schedule);
  const runner = runnerFor(job);
  await runner.drain();
  expect(job.run).not.toHaveBeenCalled();
  vi.setSystemTime(schedule.runAt);
  await runner.drain();
  expect(job.run).toHaveBeenCalledOnce();
});

test('a failing job waits longer each time, and is given up at its limit', async () => {
  const start = Date.now();
  const seconds: number[] = [];
  const job: Job = {
    kind: 'failing',
    maxAttempts: 3,
    async run() {
      seconds.push((Date.now() - start) / 1000);
      throw new Error('refused');
    },
  };
  vi.setSystemTime(start);
  await enqueue(server.platform.db, job, {});
  const runner = runnerFor(job);
  for (let second = 0; second < 25; second++) {
    vi.setSystemTime(start + second * 1000);
    await runner.drain();
  }
  expect(seconds).toEqual([0, 1, 5]);
  expect(await server.platform.db.selectFrom('jobs').selectAll().execute()).toEqual([]);
});

test('a job whose server hangs is taken over, and holds up no other meanwhile', async () => {
  let release = () => {};
  const hang = new Promise<void>((resolve) => (release = resolve));
  const ran: string[] = [];
  const job: Job = {
    kind: 'slow',
    run: async (_platform, { id }) => (ran.push(id) === 1 ? hang : undefined),
  };
  await enqueue(server.platform.db, job, {}, { id: 'hung' });
  runnerFor(job);
  await expect.poll(() => ran, { timeout: 20_000 }).toEqual(['hung']);
  await enqueue(server.platform.db, job, {}, { id: 'next' });
  await expect.poll(() => ran, { timeout: 20_000 }).toEqual(['hung', 'next']);
  await runnerFor(job).drain();
  vi.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await expect.poll(() => ran.filter((id) => id === 'hung'), { timeout: 20_000 }).toHaveLength(2);
  release();
});

test('a write that is rolled back leaves no job', async () => {
  const scope = await server.scopeOf((await server.openBusiness()).business.id);
  const job = { kind: 'undone', run: vi.fn(async () => {}) };
  const write = scope.write(async (writer) => {
    await writer.enqueue(job, {});
    throw new Error('undone');
  });
  await expect(write).rejects.toThrow('undone');
  await runnerFor(job).drain();
  expect(job.run).not.toHaveBeenCalled();
});
