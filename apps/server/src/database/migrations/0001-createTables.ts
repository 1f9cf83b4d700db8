import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

function setPrimaryKey(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().primaryKey();
}

function setNotNull(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

function referenceUser(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().references('users.id').onDelete('cascade');
}

export async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('identity', 'text', (column) => column.notNull().unique())
    .addColumn('apple_refresh_token', 'text')
    .addColumn('sync_cursor', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('data_deleted_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('user_id', 'text', referenceUser)
    .addColumn('expires_at', 'bigint', setNotNull)
    .execute();
  await schema.createIndex('sessions_user_id').on('sessions').column('user_id').execute();

  await schema
    .createTable('email_codes')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('code_hash', 'text', setNotNull)
    .addColumn('attempt_count', 'integer', setNotNull)
    .addColumn('expires_at', 'bigint', setNotNull)
    .execute();

  await schema
    .createTable('counters')
    .addColumn('key', 'text', setPrimaryKey)
    .addColumn('count', 'integer', setNotNull)
    .addColumn('expires_at', 'bigint', setNotNull)
    .execute();

  await schema
    .createTable('purchases')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('platform', 'text', setNotNull)
    .addColumn('original_transaction_id', 'text', setNotNull)
    .addColumn('environment', 'text', setNotNull)
    .addColumn('product_id', 'text', setNotNull)
    .addColumn('expires_at', 'bigint', setNotNull)
    .addColumn('next_check_at', 'bigint', setNotNull)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addUniqueConstraint('purchases_transaction', ['platform', 'original_transaction_id'])
    .execute();
  await schema.createIndex('purchases_user_id').on('purchases').column('user_id').execute();

  await schema
    .createTable('records')
    .addColumn('user_id', 'text', referenceUser)
    .addColumn('key', 'text', setNotNull)
    .addColumn('updated_at', 'bigint', setNotNull)
    .addColumn('deleted', 'integer', setNotNull)
    .addColumn('synced_at', 'bigint', setNotNull)
    .addColumn('byte_count', 'integer', setNotNull)
    .addColumn('value', 'text', setNotNull)
    .addPrimaryKeyConstraint('records_primary_key', ['user_id', 'key'])
    .execute();
  await schema
    .createIndex('records_cursor')
    .on('records')
    .columns(['user_id', 'synced_at'])
    .execute();

  await schema
    .createTable('pending_apple_revocations')
    .addColumn('refresh_token', 'text', setPrimaryKey)
    .execute();
}
