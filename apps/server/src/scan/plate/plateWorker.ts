import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import { workerData } from 'piscina';
import type { LabelScore } from '../recognizer';
import { loadRuntime } from './loadRuntime';
import { INPUT_EDGE_PIXELS } from './modelInput';
import type { Model } from './readModel';

/** The uint8 output is the probability multiplied by this value. */
const OUTPUT_SCALE = 256;

const { bytes, labels }: Model = workerData.model;
let compiledModel: CompiledModel | undefined;

/** Returns each label's mean probability over `crops`, without the labels that score 0. */
export default async function classifyCrops(
  crops: Uint8Array<ArrayBuffer>[],
): Promise<LabelScore[]> {
  compiledModel ??= await compileModel();
  const outputs: number[][] = [];
  for (const crop of crops) outputs.push(await runModel(compiledModel, crop));

  return labels
    .map((name, labelIndex) => {
      const scoreSum = outputs.reduce((sum, output) => sum + (output[labelIndex] ?? 0), 0);
      return { name, confidence: scoreSum / outputs.length / OUTPUT_SCALE };
    })
    .filter(({ confidence }) => confidence > 0);
}

async function compileModel(): Promise<CompiledModel> {
  await loadRuntime();
  return loadAndCompile(bytes, { accelerator: 'wasm' });
}

async function runModel(model: CompiledModel, crop: Uint8Array<ArrayBuffer>): Promise<number[]> {
  // Tensors are in WebAssembly memory, which is not garbage collected.
  const input = new Tensor(crop, [1, INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, 3]);
  const outputs = await model.run([input]).finally(() => input.delete());
  const scores = outputs.flatMap((output) => [...output.toTypedArray()]);
  for (const output of outputs) output.delete();
  if (scores.length !== labels.length) {
    throw new Error(`model has ${scores.length} outputs for ${labels.length} labels`);
  }
  return scores;
}
