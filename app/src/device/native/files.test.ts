import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

const mockTextByUri = new Map();
const mockUpload = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris = () => [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    get name() {
      return this.uri.split('/').pop();
    }
    get size() {
      return mockTextByUri.get(this.uri).length;
    }
    create() {}
    delete = () => this.listUris().forEach((uri) => mockTextByUri.delete(uri));
    write = (text) => mockTextByUri.set(this.uri, text);
    text = async () => mockTextByUri.get(this.uri);
    async move(destination) {
      destination.write(await this.text());
      this.delete();
      this.uri = destination.uri;
    }
    copy = async (destination) => destination.write(await this.text());
    open = () => ({
      readBytes: (byteCount) => Buffer.from(mockTextByUri.get(this.uri)).subarray(0, byteCount),
      close() {},
    });
    upload = (url, options) => mockUpload(this.uri, url, options);
    static pickFileAsync = jest.fn();
    static downloadFileAsync = jest.fn();
  }
  const FileMode = { ReadOnly: 'r' };
  return { Paths: { cache: 'file:///cache' }, File: Entry, Directory: Entry, FileMode };
});

const REQUEST = {
  url: 'https://api.example.com/export',
  headers: { Authorization: 'Bearer token' },
  name: 'export.zip',
  mimeType: 'application/zip',
};

function stagePickedFile(uri) {
  mockTextByUri.set(uri, 'a,b');
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
}

beforeEach(() => {
  mockTextByUri.clear();
  jest.resetAllMocks();
});

it("returns a picked file's name, size and text", async () => {
  stagePickedFile('file:///inbox/diary.csv');

  const file = await files.pickFile();

  expect([file.name, file.byteCount, await file.readText()]).toEqual(['diary.csv', 3, 'a,b']);
});

it('returns null for a cancelled pick', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await files.pickFile()).toBeNull();
});

async function copyPickedFile() {
  stagePickedFile('content://documents/report.pdf');
  return (await files.pickFile()).createTemporaryCopy();
}

it("reads the first bytes of a picked file's copy", async () => {
  const copy = await copyPickedFile();

  expect([...(await copy.readFirstBytes(2))]).toEqual([0x61, 0x2c]);
});

it('gives each copy its own local URI', async () => {
  const [first, second] = [await copyPickedFile(), await copyPickedFile()];

  expect(first.uri).toMatch(/^file:\/\/\/cache\//);
  expect(second.uri).not.toBe(first.uri);
});

it('uploads the copy with PUT in a foreground session', async () => {
  const copy = await copyPickedFile();

  await copy.upload(REQUEST);

  expect(mockUpload).toHaveBeenCalledWith(
    copy.uri,
    REQUEST.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

it("reports an upload's progress as a fraction", async () => {
  const onProgress = jest.fn();
  await (await copyPickedFile()).upload({ ...REQUEST, onProgress });

  const [, , options] = mockUpload.mock.calls[0];
  options.onProgress({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it("removes a picked file's copy with the temporary files", async () => {
  await copyPickedFile();

  files.removeTemporaryFiles();

  expect([...mockTextByUri.keys()]).toEqual(['content://documents/report.pdf']);
});

it('shares text as a file of its type', async () => {
  await files.shareText({ name: 'run.gpx', mimeType: 'application/gpx+xml' }, '<gpx/>');

  const [uri, options] = shareAsync.mock.calls[0];
  expect([mockTextByUri.get(uri), options.mimeType]).toEqual(['<gpx/>', 'application/gpx+xml']);
});

it('sends the headers, and reports an unknown total as null', async () => {
  const onProgress = jest.fn();
  await files.download({ ...REQUEST, onProgress });

  const [, , options] = File.downloadFileAsync.mock.calls[0];
  options.onProgress({ bytesWritten: 10, totalBytes: -1 });

  expect(options.headers).toEqual({ Authorization: 'Bearer token' });
  expect(onProgress).toHaveBeenCalledWith(10, null);
});

it('deletes the partial file of a failed download', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });

  await expect(files.download(REQUEST)).rejects.toThrow('Connection reset');

  expect(mockTextByUri.size).toBe(0);
});

it('deletes a download when it is removed', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.write('%PDF'));
  const file = await files.download(REQUEST);
  expect([...mockTextByUri.keys()]).toEqual([file.uri]);

  file.remove();

  expect(mockTextByUri.size).toBe(0);
});

it("removes shared files and iOS's copy of a picked file, but not Android's original", async () => {
  stagePickedFile('file:///inbox/diary.csv');
  await files.pickFile();
  stagePickedFile('content://documents/diary.csv');
  await files.pickFile();
  await files.shareText({ name: 'run.gpx', mimeType: 'application/gpx+xml' }, '<gpx/>');

  files.removeTemporaryFiles();

  expect([...mockTextByUri.keys()]).toEqual(['content://documents/diary.csv']);
});
