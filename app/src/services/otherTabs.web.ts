export function onWriteElsewhere(key: string, listener: () => void): () => void {
  // The key is null when the whole storage was cleared.
  const onStorage = (event: StorageEvent) => (event.key ?? key) === key && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

export async function inOneTab<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  // Browsers keep locks from a page served over plain HTTP, such as a demo on the local network.
  return window.isSecureContext ? navigator.locks.request(name, work) : work();
}
