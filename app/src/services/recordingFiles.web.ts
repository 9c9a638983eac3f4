const folder = () => caches.open('recordings');
const pathOf = (name: string) => `/${name}`;

let lastAddress = '';

/** Oldest first. */
export async function listFiles(): Promise<{ name: string; size: number }[]> {
  const cache = await folder();
  return Promise.all(
    (await cache.keys()).map(async (request) => ({
      name: new URL(request.url).pathname.slice(1),
      size: Number((await cache.match(request))?.headers.get('content-length')),
    })),
  );
}

/** Good until the next is asked for: one recording plays at a time. */
export async function addressOfFile(name: string): Promise<string | undefined> {
  const response = await (await folder()).match(pathOf(name));
  if (!response) return undefined;
  URL.revokeObjectURL(lastAddress);
  lastAddress = URL.createObjectURL(await response.blob());
  return lastAddress;
}

export async function saveFile(name: string, url: string): Promise<void> {
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`The recording's address answered ${response.status}.`);
  await (await folder()).put(pathOf(name), response);
}

export async function removeFile(name: string): Promise<void> {
  await (await folder()).delete(pathOf(name));
}
