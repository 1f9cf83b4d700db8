import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../expoEnvironment';

/** Exports the preview, serves it on loopback until the process ends, and returns its URL. */
export async function startPreview(): Promise<string> {
  const outputDirectory = path.resolve('apps/preview/dist');
  execFileSync('npx', ['expo', 'export', 'apps/preview', '--platform', 'web'], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
