/** An in-memory expo-file-system that throws where the library does. */
export const contentByUri = new Map<string, string | Uint8Array>();
export const directoryUris = new Set<string>();
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

class FileSystemEntry {
  uri: string;
  constructor(...segments: (string | FileSystemEntry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends FileSystemEntry {
  get exists() {
    return directoryUris.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
    directoryUris.add(this.uri);
  }
  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`Directory not found: uri=${this.uri}`);
    for (const uri of contentByUri.keys()) if (uri.startsWith(this.uri)) contentByUri.delete(uri);
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return contentByUri.has(this.uri);
  }
  write(content: string | Uint8Array, { encoding = 'utf8' } = {}) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directoryUris.has(parentUri)) throw new Error(`Directory not found: uri=${parentUri}`);
    const isBase64 = typeof content === 'string' && encoding === 'base64';
    contentByUri.set(this.uri, isBase64 ? Buffer.from(content, 'base64') : content);
  }
  async base64() {
    return Buffer.from(contentByUri.get(this.uri)!).toString('base64');
  }
  async text() {
    return contentByUri.get(this.uri);
  }
  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`File not found: uri=${this.uri}`);
  }
  copySync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`File exists: uri=${destination.uri}`);
    destination.write(contentByUri.get(this.uri)!);
  }
  async copy(destination: File, options = {}) {
    await new Promise((resolve) => setTimeout(resolve));
    this.copySync(destination, options);
  }
  moveSync(destination: File, options = {}) {
    this.copySync(destination, options);
    this.delete();
  }
  async move(destination: File) {
    await new Promise((resolve) => setTimeout(resolve));
    this.moveSync(destination);
  }
}
