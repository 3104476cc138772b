export interface PickedFile {
  /** On Android this can be an opaque document id, so detect a format from the content. */
  name: string;
  byteCount: number;
  /** Decodes the whole file as UTF-8. Check `byteCount` first. */
  readText(): Promise<string>;
  /** Copies the whole file. Check `byteCount` first. */
  createTemporaryCopy(): Promise<TemporaryCopy>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface TemporaryCopy {
  /** A local URI, which a native view can open. */
  uri: string;
  /** Returns the first `byteCount` bytes, or all of a shorter file. */
  readFirstBytes(byteCount: number): Promise<Uint8Array>;
  /** Sends the file as the body of a PUT. Resolves on any status, and rejects without a reply. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export interface FileDescription {
  /** With its extension, and without a path separator. */
  name: string;
  mimeType: string;
}

export interface DownloadRequest extends FileDescription {
  url: string;
  headers: Record<string, string>;
  /** `totalByteCount` is null when the reply has no Content-Length. */
  onProgress?: (byteCount: number, totalByteCount: number | null) => void;
  signal?: AbortSignal;
}

export interface DownloadedFile {
  /** For PdfView. */
  uri: string;
  /** Deletes the file. Idempotent. */
  remove(): void;
  /** Opens the share sheet. Resolves when it closes, whether or not the file was shared. */
  share(): Promise<void>;
}

export interface Files {
  /** Resolves to null on cancellation. Offers every type, as systems label CSV and GPX unreliably. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves when it closes, whether or not the file was shared. */
  shareText(file: FileDescription, text: string): Promise<void>;
  /** Rejects on a status other than 2xx, a lost connection or `signal`, and then leaves no file. */
  download(request: DownloadRequest): Promise<DownloadedFile>;
  /** Deletes the files that the other methods left. A recipient may read one after sharing ends. */
  removeTemporaryFiles(): void;
}
