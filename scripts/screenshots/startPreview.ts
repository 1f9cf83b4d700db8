import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { runExpo } from '../expoCli';

/** Exports the preview, serves it on loopback until the process ends, and returns its URL. */
export async function startPreview(): Promise<string> {
  const outputDirectory = path.resolve('apps/preview/dist');
  runExpo('apps/preview', ['export']);
  const server = express().use(express.static(outputDirectory)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
