alter type audit_action add value 'balance_returned';

-- The unclaimed balance that a `balance_returned` entry paid out.
alter table audit_entries add amount_cents bigint;
