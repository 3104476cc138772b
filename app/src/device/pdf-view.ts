export interface PdfViewProps {
  /** The `uri` of a DownloadedFile or a TemporaryCopy. */
  uri: string;
  onLoad: (pageCount: number) => void;
  /** The file is not a PDF that can be shown. */
  onError: () => void;
}
