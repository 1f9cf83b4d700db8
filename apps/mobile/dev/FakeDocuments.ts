import type { DocumentMimeType, Documents, PaperSize, PickedFile } from '../src/services/documents';

export interface FakeFile {
  fileName: string;
  /** For a PDF, the HTML that would be printed. */
  text: string;
  paperSize?: PaperSize;
}

export class FakeDocuments implements Documents {
  readonly filesByUri = new Map<string, FakeFile>();
  readonly sharedFiles: (FakeFile & { mimeType: DocumentMimeType })[] = [];
  fileToPick: PickedFile | null = null;

  async writeTextFile(fileName: string, text: string): Promise<string> {
    return this.storeFile({ fileName, text });
  }

  async writePdfFile(fileName: string, html: string, paperSize: PaperSize): Promise<string> {
    return this.storeFile({ fileName, text: html, paperSize });
  }

  async shareFile(uri: string, mimeType: DocumentMimeType): Promise<void> {
    this.sharedFiles.push({ ...this.getFile(uri), mimeType });
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.fileToPick;
  }

  async deleteGeneratedFiles(): Promise<void> {
    this.filesByUri.clear();
  }

  protected getFile(uri: string): FakeFile {
    const file = this.filesByUri.get(uri);
    if (file === undefined) throw new Error(`no file exists at uri "${uri}"`);
    return file;
  }

  private storeFile(file: FakeFile): string {
    const uri = `memory:${file.fileName}`;
    this.filesByUri.set(uri, file);
    return uri;
  }
}
