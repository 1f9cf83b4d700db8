import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const EVALUATION_DIRECTORY = path.join(__dirname, 'evaluate');

const [dataDirectory = '', topicPrefix = ''] = process.argv.slice(2);
if (!existsSync(dataDirectory)) {
  console.error(`dataDirectory "${dataDirectory}" does not exist.`);
  console.error('Usage: npm run evaluate -- <dataDirectory> [topic]');
  process.exit(2);
}

const fileNames = readdirSync(EVALUATION_DIRECTORY).filter(
  (fileName) => fileName.endsWith('.ts') && fileName.startsWith(topicPrefix),
);
if (fileNames.length === 0) throw new Error(`no evaluation name starts with "${topicPrefix}"`);

for (const fileName of fileNames) {
  console.log(`\n# ${path.basename(fileName, '.ts')}`);
  const scriptPath = path.join(EVALUATION_DIRECTORY, fileName);
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', scriptPath, dataDirectory], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exitCode = 1;
}
