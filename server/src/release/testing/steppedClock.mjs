// Loaded into a server with --import. Its clock stands at CLOCK_START, and SIGUSR2 moves it on by CLOCK_STEP.
import { install } from '@sinonjs/fake-timers';

const clock = install({ toFake: ['Date'], now: Number(process.env.CLOCK_START) });
process.on('SIGUSR2', () => clock.setSystemTime(clock.now + Number(process.env.CLOCK_STEP)));
