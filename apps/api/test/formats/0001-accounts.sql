-- A database with only the first migration. Never edit or regenerate this: servers hold databases like it.
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE "accounts" ("id" text not null primary key, "email" text not null unique, "password_hash" text not null, "created_at" text not null);
CREATE TABLE "devices" ("account_id" text not null references "accounts" ("id") on delete cascade, "device_id" text not null, "series" text not null, constraint "devices_key" primary key ("account_id", "device_id"), constraint "devices_series" unique ("account_id", "series"));
CREATE TABLE "sign_ins" ("id" text not null primary key, "account_id" text not null references "accounts" ("id") on delete cascade, "device_id" text, "expires_at" text not null);
CREATE INDEX "sign_ins_by_account" on "sign_ins" ("account_id");
CREATE TABLE "refresh_tokens" ("hash" text not null primary key, "sign_in_id" text not null references "sign_ins" ("id") on delete cascade, "generation" integer not null);
CREATE INDEX "refresh_tokens_by_sign_in" on "refresh_tokens" ("sign_in_id");
insert into kysely_migration values ('0001-accounts', '2027-01-06T09:58:11.257Z');
insert into kysely_migration_lock values ('migration_lock', 0);
insert into accounts values ('0a0a0a0a-0000-4000-8000-000000000001', 'zoe@example.com', '$argon2id$v=19$m=19456,t=2,p=1$z7m1LYC7RZ/bo4Ut898gtw$/rdK94NKiP/sY4+xswKx2JfpSku1z/xlSd87TE9UK9Y', '2027-01-06T09:58:12.047Z');
insert into devices values ('0a0a0a0a-0000-4000-8000-000000000001', 'kitchen', '');
insert into devices values ('0a0a0a0a-0000-4000-8000-000000000001', 'market', 'B');
insert into sign_ins values ('07694ce0-3423-4589-957d-10de677302de', '0a0a0a0a-0000-4000-8000-000000000001', 'kitchen', '2028-01-06T09:58:12.063Z');
insert into sign_ins values ('eaea0b71-fa55-4f1b-9614-0ea8a7ffc84f', '0a0a0a0a-0000-4000-8000-000000000001', 'market', '2028-01-06T09:58:12.361Z');
insert into refresh_tokens values ('7a4534d342dce3a81dbaf8bf9eb78961b2b75b03f6680ff4135373eab9227437', '07694ce0-3423-4589-957d-10de677302de', 0);
insert into refresh_tokens values ('33399fecdbda82ccde284cc60dd8a8280470a617d0d104ad0cfd6ab67f6a0723', 'eaea0b71-fa55-4f1b-9614-0ea8a7ffc84f', 0);
