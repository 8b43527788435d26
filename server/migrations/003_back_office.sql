create type audit_action as enum (
  'signed_in', 'application_approved', 'application_rejected', 'account_blocked',
  'account_unblocked', 'recovery_approved', 'recovery_rejected');

create table reviewers (
  id uuid primary key,
  email text not null unique,
  password_hash text not null
);

create table reviewer_sessions (
  token_hash text primary key,
  reviewer_id uuid not null references reviewers,
  expires_at timestamptz(3) not null
);

create table audit_entries (
  id uuid primary key,
  reviewer_id uuid not null references reviewers,
  action audit_action not null,
  merchant_id uuid references merchants,
  reason text,
  occurred_at timestamptz(3) not null,
  check ((merchant_id is null) = (action = 'signed_in'))
);
create index on audit_entries (occurred_at, id);
create index on audit_entries (merchant_id, occurred_at, id);
