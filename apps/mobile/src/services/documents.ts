export const PAPER_SIZES_PT = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export type PaperSize = keyof typeof PAPER_SIZES_PT;

/** iOS takes the margin as a print option. For Android, the HTML repeats it in an `@page` rule. */
export const PAGE_MARGIN_PT = 40;

export type DocumentMimeType = 'application/pdf' | 'application/json' | 'text/csv';

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Files that the user shares or imports. The write methods return the file's URI. */
export interface Documents {
  writeTextFile(fileName: string, text: string): Promise<string>;
  writePdfFile(fileName: string, html: string, paperSize: PaperSize): Promise<string>;
  shareFile(uri: string, mimeType: DocumentMimeType): Promise<void>;
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes every file that the write methods and `pickFile` have created. */
  deleteGeneratedFiles(): Promise<void>;
}
