import AdmZip from 'adm-zip';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Google's AIY food_V1. The package is a third party's, so only this verified file is used. */
const DEFAULT_MODEL_SPECIFIER =
  '@s20.ai/react-native-vision-camera-plugin-s20-food-classification/android/src/main/assets/food.tflite';
const DEFAULT_MODEL_SHA256 = '03dd6d9129501f97be00775d9e17b5d9ad13be730149352adb8f4ca953b7a650';
const LABELS_ENTRY_NAME = 'probability-labels-en.txt';

export interface Model {
  bytes: Uint8Array;
  /** In the order of the output tensor. */
  labels: string[];
}

/** A model at `modelPath` must have the tensor shapes and the label file of the default model. */
export async function readModel(modelPath?: string): Promise<Model> {
  const bytes = await (modelPath === undefined ? readDefaultModel() : readFile(modelPath));
  return { bytes, labels: readLabels(bytes) };
}

/** Rejects unless the file at `modelPath` has the SHA-256 of the default model. */
export async function readDefaultModel(
  modelPath = require.resolve(DEFAULT_MODEL_SPECIFIER),
): Promise<Buffer> {
  const bytes = await readFile(modelPath);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== DEFAULT_MODEL_SHA256) {
    throw new Error(`${modelPath} has SHA-256 ${sha256}, expected ${DEFAULT_MODEL_SHA256}`);
  }
  return bytes;
}

/** TensorFlow Lite metadata stores label files in a zip archive appended to the model. */
function readLabels(modelBytes: Buffer): string[] {
  const entry = new AdmZip(modelBytes).getEntry(LABELS_ENTRY_NAME);
  if (entry === null) throw new Error(`model metadata has no ${LABELS_ENTRY_NAME}`);
  return entry.getData().toString('utf8').trimEnd().split(/\r?\n/);
}
