// expo-file-system's File, Directory and Paths, in memory.

export const fileSystemState = {
  /** Text by URI. */
  files: new Map<string, string>(),
  directoryUris: new Set<string>(),
  isDiskFull: false,
};

const { files, directoryUris } = fileSystemState;

function joinUri(segments: (string | Directory)[]) {
  return segments
    .map(segment => (typeof segment === 'string' ? segment : segment.uri))
    .join('/');
}

export class Directory {
  readonly uri: string;

  constructor(...segments: (string | Directory)[]) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri))
      throw new Error(`${this.uri} does not exist`);
    for (const uri of files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  }
}

export class File {
  uri: string;

  constructor(...segments: (string | Directory)[]) {
    this.uri = joinUri(segments);
  }

  get size() {
    return Buffer.byteLength(files.get(this.uri) ?? '');
  }

  write(text: string) {
    if (fileSystemState.isDiskFull) throw new Error('No space left on device');
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directoryUris.has(parentUri))
      throw new Error(`${parentUri} does not exist`);
    files.set(this.uri, text);
  }

  /** Keeps a byte-order mark, as Android does. */
  text() {
    const text = files.get(this.uri);
    return text === undefined
      ? Promise.reject(new Error(`${this.uri} does not exist`))
      : Promise.resolve(text);
  }

  async move(directory: Directory) {
    const text = await this.text();
    files.delete(this.uri);
    this.uri = joinUri([directory, this.uri.split('/').at(-1)!]);
    this.write(text);
  }
}

export const Paths = { cache: new Directory('file:///cache') };
