// Loaded before a built command, so that it runs at the time in CLOCK.
import { Clock } from '@tendnest/server/platform';

Clock.prototype.now = () => new Date(process.env.CLOCK);
