import { listeningUrl, loadConfig } from '../platform/config';
import { SetupError } from '../platform/errors';
import { loadSecrets } from '../platform/secrets';
import { Refusal, type ServerClient, serverClient } from './serverClient';

/** Calls the running server with `OPERATOR_KEY`. */
export const backOffice: ServerClient = (endpoint, ...args) => {
  const config = loadConfig(process.env);
  const server = config.PUBLIC_URL ?? listeningUrl(config.HOST, config.PORT);
  const call = serverClient(server, config.OPERATOR_KEY ?? loadSecrets(config).OPERATOR_KEY);
  return call(endpoint, ...args).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.status === 401)) throw error;
    throw new SetupError(`${server} has another OPERATOR_KEY. Set that, or the server's DATA_DIR.`);
  });
};
