import { systemClock } from './clock';
import { runServer } from './runServer';

await runServer(systemClock);
