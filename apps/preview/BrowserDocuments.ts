import { FakeDocuments } from '@gout/mobile/dev/FakeDocuments';
import type { DocumentMimeType, PickedFile } from '@gout/mobile/src/services/documents';
import { chooseFile } from './chooseFile';

/** Sharing downloads the file. A report downloads as the HTML that a phone would print. */
export class BrowserDocuments extends FakeDocuments {
  override async shareFile(uri: string, mimeType: DocumentMimeType): Promise<void> {
    const { fileName, text } = this.getFile(uri);
    const link = document.createElement('a');
    link.download = mimeType === 'application/pdf' ? `${fileName}.html` : fileName;
    link.href = URL.createObjectURL(new Blob([text]));
    link.click();
  }

  override async pickFile(): Promise<PickedFile | null> {
    const file = await chooseFile();
    return file && { sizeBytes: file.size, readText: () => file.text() };
  }
}
