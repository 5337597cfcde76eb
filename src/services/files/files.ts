import type { PdfDocument } from '@core/reports';

export type ExportContent =
  { format: 'csv' | 'json'; text: string } | ({ format: 'pdf' } & PdfDocument);

export const FILE_TYPES: Record<ExportContent['format'], { mimeType: string; uti: string }> = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
};

export interface SavedFile {
  /** The app's own copy, which the share sheet can read. */
  uri: string;
  format: ExportContent['format'];
  /** False when the user declined to choose a directory. */
  isInDeviceFiles: boolean;
}

/** The rectangle that the iPad's share popover points at, in window points. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Files {
  /** Never replaces a file that the user can see. */
  saveFile(fileName: string, content: ExportContent): Promise<SavedFile>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(file: SavedFile, anchor: ShareAnchor): Promise<void>;
}
