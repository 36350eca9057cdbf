import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { createDatabase } from '../database/client';
import { describeError } from '../database/query-error';
import type { AppDependencies } from '../dependencies';
import { createJournalStorage } from '../recovery/journal-storage';
import { verifyInstance } from '../recovery/verify-instance';
import { listScheduledJobs, type ScheduledJob } from './scheduled-jobs';

const WORKER_COUNT = 2;
// The queue's listener, and a lock and a transaction for each worker, with one to spare.
const POOL_SIZE = 2 * WORKER_COUNT + 2;
const RESTART_DELAY_MS = 5000;

export interface RunningJobs {
  /** Waits for running jobs. A long one is aborted, and a later process repeats it. */
  stop(): Promise<void>;
}

function createTask({ runJob }: ScheduledJob): Task {
  return async (_payload, { abortSignal }) => {
    await runJob(abortSignal).catch((error: unknown) => {
      // The queue logs and stores the message, which must not list a query's parameters.
      throw new Error(describeError(error));
    });
  };
}

/** Every API process runs this. The queue gives each scheduled run to one of them. */
export function startJobs(dependencies: AppDependencies): RunningJobs {
  const { config, clock, logger } = dependencies;
  const journal = createJournalStorage(config);
  // Jobs have their own pool, so that they take no connection from requests.
  const database = createDatabase(config.DATABASE_URL, {
    poolSize: POOL_SIZE,
    verifyConnection: (connection) => verifyInstance(connection, { journal, clock, logger }),
    logger,
  });
  const jobs = listScheduledJobs({ ...dependencies, database });
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequested = new Promise((resolve) => signal.addEventListener('abort', resolve));

  const startRunner = (): Promise<Runner> =>
    run({
      pgPool: database.$client,
      concurrency: WORKER_COUNT,
      noHandleSignals: true,
      // The runner awaits only batched results when it stops. A lost one locks its job for 4 hours.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(() => (level, message) => {
        logger[level === 'error' || level === 'warning' ? 'error' : 'debug'](message);
      }),
      taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
      parsedCronItems: parseCronItems(
        jobs.map(({ name, schedule, options }) => ({
          task: name,
          match: schedule,
          options: { ...options, jobKey: name },
        })),
      ),
    });

  /** The runner ends itself after some database errors, so it is started again until `stop`. */
  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        const runner = await startRunner();
        await Promise.race([runner.promise, stopRequested]);
        if (signal.aborted) await runner.stop();
      } catch (error) {
        logger.error({ error: describeError(error) }, 'Job runner failed');
      }
      await Promise.race([setTimeout(RESTART_DELAY_MS, null, { ref: false }), stopRequested]);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      stopController.abort();
      await supervision;
      await database.$client.end();
    },
  };
}
