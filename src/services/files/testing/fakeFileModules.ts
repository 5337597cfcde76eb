/** One in-memory stand-in for expo-file-system, expo-print and expo-sharing. */
import { Platform } from 'react-native';

export const GRANTED_URI = 'content://storage/tree/Workshop';
export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
/** The directory that the user sees in their file manager. */
export const VISIBLE_URI = Platform.OS === 'android' ? GRANTED_URI : Paths.document.uri;

/** `files` maps each URI to its content. */
export const fakeDevice = { files: {}, hasGrant: false, fullDirectoryUri: null };

export function resetFakeDevice() {
  Object.assign(fakeDevice, { files: {}, hasGrant: false, fullDirectoryUri: null });
  for (const mock of [Directory.pickDirectoryAsync, printToFileAsync, shareAsync]) mock.mockClear();
}

export class File {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return this.uri in fakeDevice.files;
  }

  write(content) {
    const { fullDirectoryUri } = fakeDevice;
    if (fullDirectoryUri && this.uri.startsWith(fullDirectoryUri)) {
      throw new Error(`no space left for ${this.uri}`);
    }
    fakeDevice.files[this.uri] = content;
  }

  async bytes() {
    return fakeDevice.files[this.uri];
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(fakeDevice.files[this.uri]);
    delete fakeDevice.files[this.uri];
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn(async () => {
    fakeDevice.hasGrant = true;
    return new Directory(GRANTED_URI);
  });

  constructor(uri) {
    this.uri = uri;
  }

  get exists() {
    return fakeDevice.hasGrant;
  }

  /** Like Android's document provider, it renames a file whose name is taken. */
  createFile(name) {
    if (!this.exists) throw new Error(`no grant for ${this.uri}`);
    const file = new File(this, name);
    return file.exists ? new File(this, name.replace('.', ' (2).')) : file;
  }
}

export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.write(`%PDF ${html}`);
  return { uri: file.uri };
});

export const shareAsync = jest.fn(async (uri) => {
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error(`cannot share ${uri}`);
});
