import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from './session';

const folder = () => new Directory(Paths.cache, 'shared');

function clearFolder(): void {
  if (folder().exists) folder().delete();
}

onSignOut(clearFolder);

/** The file stays until the next is shared, since the receiving app may read it after the sheet closes. */
export async function offerFile(
  bytes: Uint8Array<ArrayBuffer>,
  name: string,
  mimeType: string,
): Promise<void> {
  clearFolder();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
