import { download } from './download';
import { offerFile } from './shareSheet';

interface SharedFile {
  /** A member's route, such as `exportCalls.path`, or an absolute signed address. */
  url: string;
  query?: object;
  /** With its extension, by which iOS tells the type. */
  name: string;
  mimeType: string;
}

/** Downloads a file and opens the share sheet; a browser saves it. A failure suits `showFailure`. */
export async function shareFile({ url, query, name, mimeType }: SharedFile): Promise<void> {
  const safeName = name.replace(/[\\/:*?"<>|#%\s]+/g, '-');
  await offerFile(await download(url, query), safeName, mimeType);
}
