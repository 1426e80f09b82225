export const disk = new Map();
export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  create({ overwrite } = {}) {
    if (disk.has(this.uri) && !overwrite) throw new Error('The file already exists');
    disk.set(this.uri, '');
  }

  write(text) {
    disk.set(this.uri, text);
  }

  async move(destination, options) {
    destination.create(options);
    destination.write(disk.get(this.uri));
    disk.delete(this.uri);
  }
}
