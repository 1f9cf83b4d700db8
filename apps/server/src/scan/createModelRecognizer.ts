import type { OcrJob } from './ocr/ocrWorker';
import { renderOrientations } from './ocr/renderOrientations';
import { cropPlate } from './plate/cropPlate';
import { INPUT_EDGE_PIXELS } from './plate/modelInput';
import { readModel } from './plate/readModel';
import type { LabelScore, Recognizer } from './recognizer';
import { WorkerQueue } from './WorkerQueue';

// A job behind a longer queue would probably exceed the scan timeout.
const MAX_PLATE_JOB_COUNT = 24;
const MAX_OCR_JOB_COUNT = 5;

/**
 * Rejects if the default model has the wrong hash, or if the model at `modelPath` cannot be run.
 * A worker needs about 200 MB, so it starts with its first job: a scan, or the `modelPath` check.
 */
export async function createModelRecognizer({
  modelPath,
}: { modelPath?: string } = {}): Promise<Recognizer> {
  const model = await readModel(modelPath);
  const plateQueue = new WorkerQueue<Uint8Array[], LabelScore[]>({
    workerData: { modulePath: require.resolve('./plate/plateWorker'), model },
    maxJobCount: MAX_PLATE_JOB_COUNT,
  });
  const ocrQueue = new WorkerQueue<OcrJob, string>({
    workerData: { modulePath: require.resolve('./ocr/ocrWorker') },
    maxJobCount: MAX_OCR_JOB_COUNT,
  });

  const recognizer: Recognizer = {
    async recognizePlate(jpeg, signal) {
      return { candidates: await plateQueue.runJob(() => cropPlate(jpeg), signal) };
    },
    async recognizeText(jpeg, language, signal) {
      const prepareJob = async (): Promise<OcrJob> => ({
        images: await renderOrientations(jpeg),
        language,
      });
      return { text: await ocrQueue.runJob(prepareJob, signal) };
    },
    async close() {
      await Promise.all([plateQueue.close(), ocrQueue.close()]);
    },
  };

  if (modelPath === undefined) return recognizer;
  try {
    const blankCrop = new Uint8Array(INPUT_EDGE_PIXELS * INPUT_EDGE_PIXELS * 3);
    await plateQueue.runJob(async () => [blankCrop]);
  } catch (error) {
    await recognizer.close();
    throw error;
  }
  return recognizer;
}
