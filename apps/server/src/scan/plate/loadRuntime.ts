import { loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

const WASM_DIRECTORY = path.join(require.resolve('@litertjs/core/package.json'), '../wasm');

/**
 * LiteRT.js targets browsers and Web Workers. This defines the Web Worker globals that it reads, so
 * it must run in a worker thread, where no other library sees them.
 */
export async function loadRuntime(): Promise<void> {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    // Emscripten options. The runtime prints start-up notices to stderr, and throws on failure.
    Module: { printErr: () => undefined },
  });
  // loadLiteRt always probes for WebGPU and warns when it is absent.
  const { warn } = console;
  console.warn = () => undefined;
  await loadLiteRt(WASM_DIRECTORY);
  console.warn = warn;
}

/** The loader is a CommonJS script in an ES module package, so `require` cannot evaluate it. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nself.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  runScript(require, WASM_DIRECTORY);
}
