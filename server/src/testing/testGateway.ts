import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export const GATEWAY_SECRET = 'whsec_cmVjZXB0aW9uaXN0LXRlc3Qtc2VjcmV0LTAxMjM0NTY=';

/** An operator's gateway on loopback. Like a real one, it takes only what is correctly signed. */
export function testGateway() {
  const gateway = {
    /** The status that it answers with. */
    status: 200,
    received: [] as { id: string; type: string; data: any }[],
    settings: () => ({
      GATEWAY_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
      GATEWAY_SECRET,
    }),
  };
  const server = createServer(async (request, response) => {
    const headers = request.headers as Record<string, string>;
    const message: any = new Webhook(GATEWAY_SECRET).verify(await text(request), headers);
    gateway.received.push({ id: headers['webhook-id']!, type: message.type, data: message.data });
    response.writeHead(gateway.status).end();
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening').then(() => undefined));
  beforeEach(() => void Object.assign(gateway, { status: 200, received: [] }));
  afterAll(() => void server.close());
  return gateway;
}
