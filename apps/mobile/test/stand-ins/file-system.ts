import { Buffer } from 'node:buffer';

export const disk = new Map();
export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  create({ overwrite } = {}) {
    if (disk.has(this.uri) && !overwrite) throw new Error('The file already exists');
    disk.set(this.uri, '');
  }

  get exists() {
    return disk.has(this.uri);
  }

  write(content, { encoding = 'utf8' } = {}) {
    disk.set(this.uri, Buffer.from(content, encoding).toString());
  }

  textSync() {
    return disk.get(this.uri);
  }
}
