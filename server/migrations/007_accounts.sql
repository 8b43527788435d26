create type movement_type as enum
  ('pix_in', 'pix_out', 'ted_out', 'p2p_in', 'p2p_out', 'bill', 'sale_settlement', 'fee', 'refund');
create type movement_status as enum ('pending', 'completed', 'failed', 'reversed', 'canceled');
create type platform_account as enum ('clearing', 'fee_revenue');
create type pix_key_type as enum ('cpf', 'cnpj', 'email', 'phone', 'random');

create sequence account_numbers start 104382;

create table accounts (
  id uuid primary key,
  merchant_id uuid not null unique references merchants,
  branch text not null,
  number text not null unique,
  balance_cents bigint not null default 0,
  blocked_cents bigint not null default 0 check (blocked_cents >= 0),
  -- Never decreases, so entries sort by time in the order of their running balances.
  last_posted_at timestamptz(3),
  notification_count bigint not null default 0,
  closed_at timestamptz(3),
  -- Reversals that arrived after `closed_at`. The operator owes them to the former holder.
  unclaimed_cents bigint not null default 0,
  money_in_cents bigint not null default 0,
  money_out_cents bigint not null default 0,
  constraint accounts_sufficient_balance check (blocked_cents <= balance_cents),
  constraint accounts_empty_when_closed
    check (closed_at is null or balance_cents = unclaimed_cents)
) with (fillfactor = 70);

create table movements (
  id uuid primary key,
  account_id uuid not null references accounts,
  type movement_type not null,
  status movement_status not null,
  amount_cents bigint not null check (amount_cents <> 0),
  counterparty_name text,
  counterparty_doc text,
  counterparty_bank text,
  -- Set when the other side is a Tilim account.
  counterparty_account_id uuid,
  description text,
  end_to_end_id text,
  destination jsonb,
  idempotency_key uuid,
  -- Names what may be paid or received only once, such as a bill's barcode.
  deduplication_key text,
  settlement_id uuid references settlements,
  original_movement_id uuid references movements,
  failure_reason text,
  -- Set only while a pending movement waits to be sent to the processor.
  scheduled_for timestamptz(3),
  created_at timestamptz(3) not null,
  -- The time of the movement's ledger entry, or `created_at` while it has none.
  occurred_at timestamptz(3) not null
);
-- A statement page merges one range for each type and direction that its filter selects. This one
-- index therefore serves every filter, however rare its rows are.
create index movements_statement on movements (account_id, type, (amount_cents > 0), occurred_at, id)
  include (amount_cents);
-- Finds the Tilim account that paid the code of a Pix sale.
create index movements_pix_code_payments on movements (end_to_end_id)
  where type = 'pix_out' and destination ->> 'txid' is not null;
create index movements_settlement on movements (settlement_id) where settlement_id is not null;
create index on movements (account_id) where status = 'pending';
create unique index movements_deduplication on movements (account_id, deduplication_key)
  where deduplication_key is not null and status in ('pending', 'completed');

create table ledger_entries (
  id bigint generated always as identity primary key,
  movement_id uuid not null references movements,
  account_id uuid,
  platform_account platform_account,
  amount_cents bigint not null,
  -- Null for platform accounts, which store no balance.
  balance_after_cents bigint,
  posted_at timestamptz(3) not null,
  -- Running sums of credits and of debits. A period's totals are the difference between two entries.
  money_in_after_cents bigint,
  money_out_after_cents bigint,
  check ((account_id is null) <> (platform_account is null))
);
create index on ledger_entries (account_id, posted_at, id) where account_id is not null;

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'ledger_entries is append-only, received %', tg_op;
end $$;
create trigger ledger_entries_append_only before update or delete or truncate on ledger_entries
  for each statement execute function reject_ledger_change();

-- A row without a fingerprint is a key that the merchant canceled before its request arrived.
create table idempotency_keys (
  merchant_id uuid not null,
  key uuid not null,
  fingerprint text,
  sale_id uuid,
  movement_id uuid,
  constraint idempotency_keys_unique primary key (merchant_id, key)
);

create table pix_keys (
  id uuid primary key,
  account_id uuid not null references accounts,
  type pix_key_type not null,
  value text not null,
  confirmed_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint pix_keys_unique_per_account unique (account_id, value)
);
create unique index pix_keys_confirmed_unique on pix_keys (value) where confirmed_at is not null;

-- Each Pix from another bank, credited or returned, so that a repeated event does neither again.
create table incoming_pix_payments (
  end_to_end_id text primary key
);

-- Deleted keys that the processor's directory has yet to remove.
create table pix_key_removals (
  pix_key_id uuid primary key
);

-- The recipient that a merchant was shown. A payment refers to it, so it goes to exactly that one.
create table lookups (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  payee jsonb not null,
  fixed_amount_cents bigint,
  expires_at timestamptz(3) not null
);

create table notifications (
  account_id uuid not null,
  sequence_number bigint not null,
  type text not null,
  -- The ID of the sale, movement or settlement that `type` implies.
  subject_id uuid,
  amount_cents bigint,
  label text,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  primary key (account_id, sequence_number)
);
create index notifications_unread on notifications (account_id, sequence_number)
  where read_at is null;
