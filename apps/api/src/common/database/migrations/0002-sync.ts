import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('accounts.id').onDelete('cascade');

export const sync: Migration = {
  async up({ schema }) {
    await schema
      .createTable('records')
      .addColumn('account_id', 'text', owner)
      .addColumn('type', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('write_id', 'text', required)
      .addColumn('outcome', 'text', required)
      .addColumn('updated_at', 'text', required)
      .addColumn('stamp', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['account_id', 'type', 'id'])
      .execute();
    await schema
      .createIndex('records_by_stamp')
      .on('records')
      .columns(['account_id', 'stamp', 'bytes'])
      .execute();

    await schema
      .createTable('past_writes')
      .addColumn('account_id', 'text', owner)
      .addColumn('type', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('write_id', 'text', required)
      .addColumn('outcome', 'text', required)
      .addPrimaryKeyConstraint('past_writes_key', ['account_id', 'write_id', 'type', 'id'])
      .execute();

    await schema
      .createTable('pushes')
      .addColumn('account_id', 'text', owner)
      .addColumn('first_stamp', 'bigint', required)
      .addColumn('last_stamp', 'bigint', required)
      .addPrimaryKeyConstraint('pushes_key', ['account_id', 'last_stamp'])
      .execute();

    await schema
      .createTable('reset_codes')
      .addColumn('account_id', 'text', (column) => owner(column).primaryKey())
      .addColumn('hash', 'text', required)
      .addColumn('expires_at', 'text', required)
      .addColumn('guesses_left', 'integer', required)
      .addColumn('mails', 'integer', required)
      .execute();

    await schema
      .createTable('deleted_accounts')
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .execute();
  },
};
