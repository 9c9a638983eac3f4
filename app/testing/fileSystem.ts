// Stands in for expo-file-system, in memory.
import axios from 'axios';

/** Every file on the phone, by its address. */
export const files = new Map<string, Buffer>();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1)!;
  }
}

export class File extends Entry {
  static async downloadFileAsync(url: string, target: File) {
    target.write((await axios.get(url, { responseType: 'arraybuffer' })).data);
    return target;
  }
  get modificationTime() {
    return [...files.keys()].indexOf(this.uri);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} exists`);
    files.set(this.uri, Buffer.alloc(0));
  }
  write(bytes: Uint8Array) {
    files.set(this.uri, Buffer.from(bytes));
  }
  move(target: File) {
    target.create();
    target.write(files.get(this.uri)!);
    this.delete();
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  create() {}
  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = { cache: new Directory('file:///cache') };
