import type { ProductId, StorePlatform } from '@gout/protocol';
import type { Generated, Kysely } from 'kysely';
import type { StoreEnvironment } from '../entitlements/receiptValidator';

export interface PurchaseRow {
  id: string;
  platform: StorePlatform;
  originalTransactionId: string;
  environment: StoreEnvironment;
  productId: ProductId;
  /** 0 once the store has reported the purchase as inactive. */
  expiresAt: number;
  /** The time from which the store must be queried again. */
  nextCheckAt: number;
  userId: string | null;
}

export interface RecordRow {
  userId: string;
  key: string;
  /** JSON text. Serialization escapes NUL and lone surrogates, which PostgreSQL cannot store. */
  value: string;
  updatedAt: number;
  /** SQLite has no boolean type. */
  deleted: 0 | 1;
  syncedAt: number;
  /** The size of the record in a response body. */
  byteCount: number;
}

export interface Tables {
  users: {
    id: string;
    /** `email:<address>`, `apple:<sub>`, or `restored:<identityHash>` until the next sign-in. */
    identity: string;
    appleRefreshToken: string | null;
    syncCursor: Generated<number>;
    dataDeletedAt: Generated<number>;
  };
  sessions: { id: string; userId: string; expiresAt: number };
  emailCodes: { id: string; codeHash: string; attemptCount: number; expiresAt: number };
  counters: { key: string; count: number; expiresAt: number };
  purchases: PurchaseRow;
  records: RecordRow;
  pendingAppleRevocations: { refreshToken: string };
}

export type Database = Kysely<Tables>;
