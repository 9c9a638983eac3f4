// A phone runs one copy of the app. The web build may be open in several tabs.

/** Calls back when another tab writes this storage key. */
export function onWriteElsewhere(_key: string, _listener: () => void): () => void {
  return () => undefined;
}

/** Runs work that no two tabs may do at once. */
export function inOneTab<Result>(_name: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}
