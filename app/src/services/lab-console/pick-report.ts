import type { Files, TemporaryCopy } from '@/device/files';
import { formatByteCount } from '@/lib/numbers/format';

// The server's limit for the body of PUT /lab-console/bookings/{id}/report.
const MAX_REPORT_BYTE_COUNT = 20 * 1024 * 1024;
const PDF_SIGNATURE = '%PDF-';

export interface ReportFile {
  name: string;
  byteCount: number;
  copy: TemporaryCopy;
}

export type ReportPick = { report: ReportFile } | { errorMessage: string };

/** Opens the file picker, and checks the file's size and content. Resolves to null on cancellation. */
export async function pickReport(files: Files): Promise<ReportPick | null> {
  const file = await files.pickFile();
  if (!file) return null;
  const { byteCount } = file;
  if (byteCount > MAX_REPORT_BYTE_COUNT) {
    const size = formatByteCount(byteCount);
    return { errorMessage: `That file is ${size}. Choose a PDF of up to 20 MB.` };
  }
  const copy = await file.createTemporaryCopy();
  const signature = String.fromCharCode(...(await copy.readFirstBytes(PDF_SIGNATURE.length)));
  if (signature !== PDF_SIGNATURE) {
    return { errorMessage: "That file isn't a PDF. Save the report as a PDF and choose it again." };
  }
  // On Android the name can be an opaque document id.
  const name = /\.pdf$/i.test(file.name) ? file.name : 'Chosen PDF';
  return { report: { name, byteCount, copy } };
}
