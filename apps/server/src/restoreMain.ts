import { existsSync } from 'node:fs';
import { readAccountEvents } from './account/accountEvents';
import { finishRestore } from './account/finishRestore';
import { openDatabase } from './database/openDatabase';
import { exitWithError } from './exitWithError';
import { parseSettings } from './settings';

async function main(logPaths: string[]): Promise<void> {
  if (logPaths.length === 0) throw new Error('Usage: npm run restore -- <logPath>...');
  const settings = parseSettings(process.env);
  if (settings.databaseUrl === undefined && !existsSync(settings.sqlitePath)) {
    throw new Error(`SQLITE_PATH must be the restored database, received ${settings.sqlitePath}`);
  }
  const events = (await Promise.all(logPaths.map(readAccountEvents))).flat();
  const database = await openDatabase(settings);
  await finishRestore(database, events);
  await database.destroy();
  console.log(`Replayed ${events.length} account events and revoked all sessions.`);
}

main(process.argv.slice(2)).catch(exitWithError);
