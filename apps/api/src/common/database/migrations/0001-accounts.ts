import type { Migration } from 'kysely';

export const accounts: Migration = {
  async up({ schema }) {
    await schema
      .createTable('accounts')
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text', (column) => column.notNull())
      .addColumn('created_at', 'text', (column) => column.notNull())
      .execute();

    await schema
      .createTable('devices')
      .addColumn('account_id', 'text', (column) =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('device_id', 'text', (column) => column.notNull())
      .addColumn('series', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('devices_key', ['account_id', 'device_id'])
      .addUniqueConstraint('devices_series', ['account_id', 'series'])
      .execute();

    await schema
      .createTable('sign_ins')
      .addColumn('id', 'text', (column) => column.primaryKey().notNull())
      .addColumn('account_id', 'text', (column) =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('device_id', 'text')
      .addColumn('expires_at', 'text', (column) => column.notNull())
      .execute();
    await schema.createIndex('sign_ins_by_account').on('sign_ins').column('account_id').execute();

    await schema
      .createTable('refresh_tokens')
      .addColumn('hash', 'text', (column) => column.primaryKey().notNull())
      .addColumn('sign_in_id', 'text', (column) =>
        column.notNull().references('sign_ins.id').onDelete('cascade'),
      )
      .addColumn('generation', 'integer', (column) => column.notNull())
      .execute();
    await schema.createIndex('refresh_tokens_by_sign_in').on('refresh_tokens').column('sign_in_id').execute();
  },
};
