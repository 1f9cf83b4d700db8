import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';

const LANGUAGE_CODES = ['eng', 'fra', 'spa', 'deu', 'chi_sim', 'chi_tra'];

/** Inverted and vertical text detection are off because `renderOrientations` covers both. */
const CONFIG = `
debug_file /dev/null
user_defined_dpi 300
tessedit_do_invert 0
textord_tabfind_vertical_text 0
`;

export async function startTesseract(): Promise<Worker> {
  // tesseract.js reads every language from one directory, and each is in its own package.
  const langPath = await mkdtemp(path.join(tmpdir(), 'gout-tessdata-'));
  try {
    for (const code of LANGUAGE_CODES) {
      const fileName = `${code}.traineddata.gz`;
      const sourcePath = require.resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${fileName}`);
      await copyFile(sourcePath, path.join(langPath, fileName));
    }
    const options = { langPath, cacheMethod: 'none' };
    return await createWorker(LANGUAGE_CODES, OEM.LSTM_ONLY, options, CONFIG);
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Recognition time grows with the number of active languages. */
export async function activateLanguages(tesseract: Worker, codes: string[]): Promise<void> {
  await tesseract.reinitialize(codes.join('+'), OEM.LSTM_ONLY, CONFIG);
}
