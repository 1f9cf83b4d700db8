import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { entrySchema, type CatalogError, type Entry } from './entrySchema';

export interface DataFile {
  filePath: string;
  text: string;
}

const DATA_DIRECTORY = path.join(__dirname, '..', 'data');

/** Catalog order breaks ties in every ranking, so basic foods precede dishes. */
const SUBDIRECTORIES = ['foods', 'dishes'];

const identifiedSchema = z.object({ id: z.string() });

export function readDataFiles(): DataFile[] {
  return SUBDIRECTORIES.flatMap((subdirectory) =>
    readdirSync(path.join(DATA_DIRECTORY, subdirectory))
      .filter((fileName) => fileName.endsWith('.yaml'))
      .sort()
      .map((fileName) => ({
        filePath: `${subdirectory}/${fileName}`,
        text: readFileSync(path.join(DATA_DIRECTORY, subdirectory, fileName), 'utf8'),
      })),
  );
}

export function parseDataFile({ filePath, text }: DataFile): {
  entries: Entry[];
  errors: CatalogError[];
} {
  const document = parseDocument(text);
  if (document.errors.length > 0) {
    return { entries: [], errors: document.errors.map(({ message }) => ({ filePath, message })) };
  }
  const items: unknown = document.toJS();
  if (!Array.isArray(items)) {
    return { entries: [], errors: [{ filePath, message: 'must be a list of entries' }] };
  }

  const entries: Entry[] = [];
  const errors: CatalogError[] = [];
  items.forEach((item: unknown, index) => {
    const result = entrySchema.safeParse(item);
    if (result.success) {
      entries.push({ ...result.data, filePath });
      return;
    }
    const id = identifiedSchema.safeParse(item).data?.id ?? `entry ${index + 1}`;
    for (const issue of result.error.issues) {
      errors.push({
        filePath,
        id,
        message: `${issue.path.join('.') || 'entry'}: ${issue.message}`,
      });
    }
  });
  return { entries, errors };
}
