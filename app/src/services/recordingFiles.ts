import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'recordings');

/** Oldest first. */
export async function listFiles(): Promise<{ name: string; size: number }[]> {
  const entries = folder().exists ? folder().list() : [];
  return entries
    .filter((entry) => entry instanceof File)
    .sort((a, b) => (a.modificationTime ?? 0) - (b.modificationTime ?? 0))
    .map(({ name, size }) => ({ name, size }));
}

export async function addressOfFile(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : undefined;
}

export async function saveFile(name: string, url: string): Promise<void> {
  folder().create({ idempotent: true });
  // Android leaves half a file after a broken download, so it gets its name only when whole.
  const partial = new File(folder(), `${name}.part`);
  await File.downloadFileAsync(url, partial, { idempotent: true });
  partial.move(new File(folder(), name));
}

export async function removeFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}
