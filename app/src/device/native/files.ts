import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDescription, Files, TemporaryCopy } from '../files';

// The cache directory is excluded from backups on both platforms.
const getTemporaryDirectory = () => new Directory(Paths.cache, 'temporary-files');

function removeFile(file: File): void {
  if (file.exists) file.delete();
}

function createTemporaryFile(name: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  removeFile(file);
  return file;
}

function shareFile(file: File, { name, mimeType }: FileDescription): Promise<void> {
  return shareAsync(file.uri, { mimeType, dialogTitle: name });
}

let copyCount = 0;

// An Android content:// URI can have an unknown size, which would become the Content-Length.
async function createTemporaryCopy(source: File): Promise<TemporaryCopy> {
  const file = createTemporaryFile(`copy-${++copyCount}`);
  await source.copy(file);
  return {
    uri: file.uri,
    async readFirstBytes(byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    upload: ({ url, headers, onProgress, signal }) =>
      file.upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // iOS's default, a background session, waits for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
  };
}

export const files: Files = {
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) return null;
    // iOS returns a copy that the app must delete. Android returns the original's content:// URI.
    if (file.uri.startsWith('file://')) await file.move(createTemporaryFile(file.name));
    return {
      name: file.name,
      byteCount: file.size,
      readText: () => file.text(),
      createTemporaryCopy: () => createTemporaryCopy(file),
    };
  },

  async shareText(description, text) {
    const file = createTemporaryFile(description.name);
    file.create();
    file.write(text);
    await shareFile(file, description);
  },

  async download({ url, headers, onProgress, signal, ...description }) {
    const file = createTemporaryFile(description.name);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(bytesWritten, totalBytes > 0 ? totalBytes : null),
      });
    } catch (error) {
      // Android leaves a partial file.
      removeFile(file);
      throw error;
    }
    return {
      uri: file.uri,
      remove: () => removeFile(file),
      share: () => shareFile(file, description),
    };
  },

  removeTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
};
