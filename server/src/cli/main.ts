import { Command } from 'commander';
import { version } from '../../../package.json';
import { SetupError } from '../platform/errors';
import { addBackupCommand } from './backup';
import { addBillingCommands } from './billing';
import { addBusinessCommands } from './businesses';
import { addCallCommands } from './calls';
import { addDemoCommand } from './demo';
import { addServerCommands } from './serve';
import { addTicketCommands } from './tickets';

const program = new Command('ai-receptionist')
  .description('The server and back office of AI Receptionist. Settings come from the environment.')
  .version(version)
  .showHelpAfterError('Add --help for usage.');

addDemoCommand(program);
addServerCommands(program);
addBackupCommand(program);
addCallCommands(program);
addBusinessCommands(program);
addBillingCommands(program);
addTicketCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // A system error's message names the file or address and the cause.
  const isFixable = error instanceof SetupError || (error instanceof Error && 'syscall' in error);
  if (!isFixable) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
