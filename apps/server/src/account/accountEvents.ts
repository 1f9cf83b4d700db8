import { timestampSchema } from '@gout/protocol';
import { open } from 'node:fs/promises';
import type { Logger } from 'pino';
import { z } from 'zod';

const accountEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accountCreated'), userId: z.string(), identityHash: z.string() }),
  z.object({ type: z.literal('dataDeleted'), userId: z.string(), dataDeletedAt: timestampSchema }),
  z.object({ type: z.literal('accountDeleted'), userId: z.string() }),
]);

/** A change that must survive a restore from backup, and is therefore logged outside the database. */
export type AccountEvent = z.infer<typeof accountEventSchema>;

export function logAccountEvent(logger: Logger, accountEvent: AccountEvent): void {
  logger.info({ accountEvent }, 'Account event');
}

/** Throws on unreadable input, because a skipped deletion would bring deleted data back. */
export async function readAccountEvents(logPath: string): Promise<AccountEvent[]> {
  const file = await open(logPath);
  const events: AccountEvent[] = [];
  let lineNumber = 0;
  let isServerLog = false;
  for await (const line of file.readLines()) {
    lineNumber += 1;
    isServerLog ||= line.startsWith('{"level":');
    if (line.includes('accountEvent')) {
      events.push(parseEventLine(line, `${logPath}:${lineNumber}`));
    }
  }
  if (!isServerLog) throw new Error(`${logPath}: expected the server's uncompressed JSON log`);
  return events;
}

function parseEventLine(line: string, location: string): AccountEvent {
  try {
    return accountEventSchema.parse(JSON.parse(line).accountEvent);
  } catch (cause) {
    throw new Error(`${location}: expected a JSON line with a valid accountEvent`, { cause });
  }
}
