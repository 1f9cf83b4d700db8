import path from 'node:path';
import { Piscina } from 'piscina';
import { HttpError } from '../httpError';

interface WorkerQueueOptions {
  /** The default export of `modulePath` handles a job. The module can read the other fields. */
  workerData: { modulePath: string; [field: string]: unknown };
  /** Counts jobs that are being prepared, queued or running. */
  maxJobCount: number;
}

/** Runs jobs one at a time in a worker thread that starts with the first job. */
export class WorkerQueue<Input, Output> {
  private readonly options: WorkerQueueOptions;
  private pool: Piscina<Input, Output> | undefined;
  private jobCount = 0;

  constructor(options: WorkerQueueOptions) {
    this.options = options;
  }

  /**
   * `prepareInput` is called on the main thread, because terminating a worker thread during a sharp
   * operation can abort the process. sharp itself works in the libuv thread pool.
   */
  async runJob(prepareInput: () => Promise<Input>, signal?: AbortSignal): Promise<Output> {
    const { maxJobCount } = this.options;
    if (this.jobCount >= maxJobCount) {
      throw new HttpError('serverBusy', `scan queue is at its limit of ${maxJobCount} jobs`);
    }
    this.pool ??= this.createPool();
    this.jobCount += 1;
    try {
      return await this.pool.run(await prepareInput(), { signal });
    } finally {
      this.jobCount -= 1;
    }
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }

  private createPool(): Piscina<Input, Output> {
    const pool = new Piscina<Input, Output>({
      filename: path.join(__dirname, 'workerEntry.js'),
      workerData: this.options.workerData,
      // With minThreads 0, Piscina would not replace a crashed or aborted thread for queued jobs.
      minThreads: 1,
      maxThreads: 1,
      // Keeps an idle thread's event loop running, so that it notices a crash of a nested thread.
      atomics: 'disabled',
    });
    // Emitted when an idle thread crashes. Without a listener, the process would exit.
    pool.on('error', (error: Error) => process.emitWarning(error));
    return pool;
  }
}
