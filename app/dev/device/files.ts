import type { Files, PickedFile, TemporaryCopy } from '@/device/files';

const objectUrls: string[] = [];

function saveBlob(blob: Blob, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  objectUrls.push(link.href);
  return Promise.resolve();
}

function createTemporaryCopy(file: File): TemporaryCopy {
  const uri = URL.createObjectURL(file);
  objectUrls.push(uri);
  return {
    uri,
    readFirstBytes: async (byteCount) =>
      new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    async upload({ url, headers, onProgress, signal }) {
      const response = await fetch(url, { method: 'PUT', headers, body: file, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readText: () => file.text(),
    createTemporaryCopy: async () => createTemporaryCopy(file),
  };
}

export const files: Files = {
  pickFile: () =>
    new Promise<PickedFile | null>((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),

  shareText: ({ name, mimeType }, text) => saveBlob(new Blob([text], { type: mimeType }), name),

  async download({ url, headers, name, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    const blob = await response.blob();
    onProgress?.(blob.size, blob.size);
    const uri = URL.createObjectURL(blob);
    objectUrls.push(uri);
    return { uri, remove: () => URL.revokeObjectURL(uri), share: () => saveBlob(blob, name) };
  },

  removeTemporaryFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
