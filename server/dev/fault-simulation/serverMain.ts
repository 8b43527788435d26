// The production server, with the simulation's clock in place of the system clock.
import { runServer } from '../../src/runServer';
import { DATABASE_URL } from '../databases';
import { SharedClock } from './SharedClock';

await runServer(new SharedClock(DATABASE_URL));
