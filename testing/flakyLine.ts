import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * What becomes of a request: it passes, is cut off before the server sees it, reaches the server
 * but loses its reply, or is answered with a status in the server's place.
 */
export type Fate = 'pass' | 'cut' | 'lose reply' | number;
type Rule = (request: string) => Fate | Promise<Fate>;

/** A loopback proxy before a real server. Its rule sees requests as `PATCH /messages/…`. */
export async function openFlakyLine(serverUrl: string) {
  const seen: string[] = [];
  let rule: Rule = () => 'pass';

  async function relay(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method, url, headers } = incoming;
    seen.push(`${method} ${url}`);
    const fate = await rule(`${method} ${url}`);
    if (fate === 'cut' || outgoing.destroyed) return void outgoing.destroy();
    if (typeof fate === 'number') return void outgoing.writeHead(fate).end();
    const onward = request(serverUrl, { method, path: url, headers, agent: false }, (reply) => {
      if (fate === 'lose reply') return void outgoing.destroy();
      // A browser silently repeats a request that fails on a connection it has used before.
      outgoing.writeHead(reply.statusCode!, { ...reply.headers, connection: 'close' });
      reply.on('error', () => outgoing.destroy()).pipe(outgoing);
    });
    onward.on('error', () => outgoing.destroy());
    outgoing.on('close', () => onward.destroy());
    incoming.pipe(onward);
  }

  const proxy = createServer(relay).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  /** Applies to the requests that match, in place of any earlier rule. */
  function when(pattern: RegExp, fate: Fate | (() => Fate | Promise<Fate>)) {
    rule = (line) => (!pattern.test(line) ? 'pass' : typeof fate === 'function' ? fate() : fate);
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    count: (pattern: RegExp) => seen.filter((line) => pattern.test(line)).length,
    when,
    mend: () => when(/./, 'pass'),
    slowDown: (ms: number) => when(/./, () => sleep(ms, 'pass' as const)),
    /** Holds the requests that match until the function that it gives is called. */
    stall(pattern: RegExp) {
      let release!: () => void;
      const released = new Promise<Fate>((resolve) => (release = () => resolve('pass')));
      when(pattern, () => released);
      return release;
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}

export type FlakyLine = Awaited<ReturnType<typeof openFlakyLine>>;

/** Everything but the web build's own files, which a phone has installed. */
export const API = /^\w+ \/(?!app\/)/;
