import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { periodicJobs, queuedJobs } from './jobs';

const WORKER_CONCURRENCY = 6;
const payloadSchema = z.object({ subjectId: z.string() });

function createTaskList(dependencies: Dependencies): TaskList {
  // The queue stores and logs the message of what a task throws, so the cause is kept out of it.
  function reportFailure(jobName: string, error: unknown): never {
    dependencies.logger.error({ error, jobName }, 'job failed');
    throw new Error(`job ${jobName} failed`);
  }

  const taskList: TaskList = {};
  for (const [jobName, runJob] of Object.entries(queuedJobs)) {
    taskList[jobName] = payload => {
      const { subjectId } = payloadSchema.parse(payload);
      return runJob(dependencies, subjectId).catch(error => reportFailure(jobName, error));
    };
  }
  for (const [jobName, runJob] of Object.entries(periodicJobs)) {
    taskList[jobName] = () => runJob(dependencies).catch(error => reportFailure(jobName, error));
  }
  return taskList;
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    taskList: createTaskList(dependencies),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      dependencies.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = Object.keys(periodicJobs).map(task => ({
    task,
    match: '* * * * *',
    options: { backfillPeriod: 0, jobKey: task, maxAttempts: 1 },
  }));
  return run({ ...createWorkerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
