import type { DownloadRequest, FileDescription, PickedFile, UploadRequest } from '@/device/files';

/** Set `nextPickedFile` before a pick. */
export function createMemoryFiles() {
  const files = {
    nextPickedFile: null as { name: string; text: string } | null,
    temporaryFileNames: [] as string[],
    uploadRequests: [] as UploadRequest[],
    /** Null drops the connection. */
    nextUploadReply: null as { status: number; body: string } | null,
    async pickFile(): Promise<PickedFile | null> {
      if (!files.nextPickedFile) return null;
      const { name, text } = files.nextPickedFile;
      return {
        name,
        byteCount: Buffer.byteLength(text),
        readText: async () => text,
        async createTemporaryCopy() {
          files.temporaryFileNames.push(name);
          return {
            uri: `file:///cache/${name}`,
            readFirstBytes: async (byteCount) => Buffer.from(text).subarray(0, byteCount),
            async upload(request) {
              files.uploadRequests.push(request);
              if (!files.nextUploadReply) throw new Error('Connection reset');
              return files.nextUploadReply;
            },
          };
        },
      };
    },
    async shareText({ name }: FileDescription, _text: string) {
      files.temporaryFileNames.push(name);
    },
    async download({ name }: DownloadRequest) {
      files.temporaryFileNames.push(name);
      return {
        uri: `file:///cache/${name}`,
        remove() {
          files.temporaryFileNames = files.temporaryFileNames.filter((other) => other !== name);
        },
        share: async () => undefined,
      };
    },
    removeTemporaryFiles() {
      files.temporaryFileNames = [];
    },
  };
  return files;
}
