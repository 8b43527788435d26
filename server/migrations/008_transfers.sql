-- A statement page merges one range for each type and direction that its filter selects. This one
-- index therefore serves every filter, however rare its rows are.
drop index movements_account_id_occurred_at_id_idx;
create index movements_statement on movements (account_id, type, (amount_cents > 0), occurred_at, id)
  include (amount_cents);

-- Finds the Tilim account that paid the code of a Pix sale.
create index movements_pix_code_payments on movements (end_to_end_id)
  where type = 'pix_out' and destination ->> 'txid' is not null;

-- Reversals that arrived after the account was closed. The operator owes them to the former holder.
alter table accounts
  add column unclaimed_cents bigint not null default 0,
  drop constraint accounts_empty_when_closed,
  add constraint accounts_empty_when_closed
    check (closed_at is null or balance_cents = unclaimed_cents);

-- Each Pix from another bank, credited or returned, so that a repeated event does neither again.
create table incoming_pix_payments (
  end_to_end_id text primary key
);

-- Deleted keys that the processor's directory has yet to remove.
create table pix_key_removals (
  pix_key_id uuid primary key
);

-- Running sums of credits and of debits. A period's totals are the difference between two entries.
alter table accounts
  add column money_in_cents bigint not null default 0,
  add column money_out_cents bigint not null default 0;
alter table ledger_entries
  add column money_in_after_cents bigint,
  add column money_out_after_cents bigint;
