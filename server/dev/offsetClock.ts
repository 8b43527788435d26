import { AsyncLocalStorage } from 'node:async_hooks';
import type { RequestHandler } from 'express';
import type { Clock } from '../src/clock';

const offsetStorage = new AsyncLocalStorage<number>();

/** Lets one browser test run on a Saturday while the others, and the jobs, keep the real time. */
export const applyClockOffset: RequestHandler = (request, _response, next) => {
  offsetStorage.run(Number(request.get('Clock-Offset-Ms') ?? 0), next);
};

/** The system time, shifted by the `Clock-Offset-Ms` header of the current request. */
export const offsetClock: Clock = {
  now: () => new Date(Date.now() + (offsetStorage.getStore() ?? 0)),
};
