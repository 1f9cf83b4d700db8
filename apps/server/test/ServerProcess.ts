import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import rootPackage from '../../../package.json';
import { ServerFixture, type ServerOptions } from './ServerFixture';

const SERVER_DIRECTORY = path.join(__dirname, '..');
/** The Node options of `npm start`, so that tests and benchmarks use its memory setting. */
const NODE_OPTIONS = rootPackage.scripts.start.replace('exec node ', '').split(' ').slice(0, -1);

interface EntryProcess {
  child: ChildProcess;
  /** Standard output and standard error so far. */
  output: string;
  exitCodePromise: Promise<number | null>;
}

/** Runs an entry point with no inherited settings. Its path is relative to apps/server. */
export function spawnEntry(
  commandArguments: string[],
  variables: Record<string, string>,
): EntryProcess {
  const child = spawn(process.execPath, [...NODE_OPTIONS, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...variables },
  });
  const entryProcess = {
    child,
    output: '',
    exitCodePromise: once(child, 'close').then(([code]) => code),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (entryProcess.output += chunk));
  }
  return entryProcess;
}

/** Runs an entry point, by default the dev entry, as a child process. */
export class ServerProcess extends ServerFixture {
  entryProcess!: EntryProcess;
  private readonly entryPath: string;

  constructor({
    entryPath = 'dev/main.ts',
    ...options
  }: ServerOptions & { entryPath?: string } = {}) {
    super(options);
    this.entryPath = entryPath;
  }

  protected async startListening(): Promise<number> {
    this.entryProcess = spawnEntry([this.entryPath], this.variables);
    const [, port] = await this.waitForOutput(/"port":(\d+),/);
    return Number(port);
  }

  /** Returns the exit code. */
  stopServer(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.entryProcess.child.kill(signal);
    return this.entryProcess.exitCodePromise;
  }

  waitForOutput(pattern: RegExp): Promise<RegExpMatchArray> {
    const { entryProcess } = this;
    return new Promise((resolve, reject) => {
      function checkOutput(): void {
        const match = entryProcess.output.match(pattern);
        if (match) resolve(match);
        else entryProcess.child.stdout?.once('data', checkOutput);
      }
      checkOutput();
      entryProcess.exitCodePromise.then(() =>
        reject(new Error(`server exited: ${entryProcess.output}`)),
      );
    });
  }
}
