import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import {
  PAGE_MARGIN_PT,
  PAPER_SIZES_PT,
  type DocumentMimeType,
  type Documents,
} from '../services/documents';

const OUTPUT_DIRECTORY_NAME = 'Shared';
/** expo-document-picker and expo-print keep their own copies in the cache directory. */
const GENERATED_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const UNIFORM_TYPE_IDENTIFIERS: Record<DocumentMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

function getOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const nativeDocuments: Documents = {
  async writeTextFile(fileName, text) {
    const file = getOutputFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
  async writePdfFile(fileName, html, paperSize) {
    const margins = {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    };
    const { uri } = await printToFileAsync({
      html,
      margins,
      ...PAPER_SIZES_PT[paperSize],
      // Without textZoom, Android's WebView applies the system font scale to the PDF.
      textZoom: 100,
    });
    const file = getOutputFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async pickFile() {
    // No type filter: Android file providers often label JSON as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
  async deleteGeneratedFiles() {
    for (const name of GENERATED_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
