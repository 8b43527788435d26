import type { IsoDate } from '../../../domain/isoDate';
import { getStartOfDay } from '../../src/clock';
import type { Dependencies } from '../../src/dependencies';

/** One past event of the sample shop. Its `dependencies.clock` stands at `time`. */
export interface SeedEvent {
  time: Date;
  applyEvent(dependencies: Dependencies): Promise<unknown>;
}

/** Returns the instant at a fractional `hour` of a business date. */
export function getTimeOnDate(date: IsoDate, hour: number): Date {
  return new Date(getStartOfDay(date).getTime() + hour * 60 * 60_000);
}

/** Applies the events that are not in the future, oldest first, so running balances are real. */
export async function replayEvents(dependencies: Dependencies, events: SeedEvent[]): Promise<void> {
  const now = dependencies.clock.now();
  const pastEvents = events
    .filter(({ time }) => time <= now)
    .sort((first, second) => first.time.getTime() - second.time.getTime());
  for (const { time, applyEvent } of pastEvents) {
    await applyEvent({ ...dependencies, clock: { now: () => time } });
  }
}
