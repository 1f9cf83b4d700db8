import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readDefaultModel } from './readModel';

let temporaryDirectory;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'gout-model-'));
});
afterEach(() => rm(temporaryDirectory, { recursive: true }));

it('rejects a model file with the wrong SHA-256', async () => {
  const modelPath = path.join(temporaryDirectory, 'food.tflite');
  await writeFile(modelPath, Buffer.concat([await readDefaultModel(), Buffer.from([0])]));
  await expect(readDefaultModel(modelPath)).rejects.toThrow(`${modelPath} has SHA-256`);
});
