import type { Command } from 'commander';
import { isLoopbackHost, loadConfig } from '../platform/config';
import { SetupError } from '../platform/errors';
import { loadSecrets } from '../platform/secrets';
import { runServer } from './run';

async function serve(): Promise<void> {
  const config = loadConfig(process.env);
  if (!isLoopbackHost(config.HOST) && !config.PUBLIC_URL?.startsWith('https://')) {
    throw new SetupError(
      `Listening on ${config.HOST} needs an https PUBLIC_URL: put a TLS proxy in front.`,
    );
  }
  const server = await runServer(config);
  console.log(`AI Receptionist is ready at ${server.platform.services.publicUrl()}/app/`);
}

function printKeys(): void {
  const secrets = loadSecrets(loadConfig(process.env));
  for (const name of ['AGENT_KEY', 'OPERATOR_KEY', 'GATEWAY_SECRET'] as const) {
    console.log(`${name}=${secrets[name]}`);
  }
}

export function addServerCommands(program: Command): void {
  program.command('serve').description('run the server').action(serve);
  program
    .command('keys')
    .description("print the agent's key, the operator's key and the gateway's secret")
    .action(printKeys);
}
