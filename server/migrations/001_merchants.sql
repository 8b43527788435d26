create type merchant_status as enum
  ('draft', 'pending_review', 'active', 'rejected', 'blocked', 'deleted');
create type tax_type as enum ('CPF', 'CNPJ');

-- Credentials only. Account deletion removes this row and retains the merchant's records.
create table users (
  id uuid primary key,
  password_hash text not null,
  pin_hash text,
  pin_failure_count integer not null default 0,
  pin_locked_until timestamptz(3)
);

create table merchants (
  id uuid primary key,
  user_id uuid unique references users on delete set null,
  legal_name text not null,
  trade_name text,
  tax_id text not null,
  tax_type tax_type not null,
  birth_or_opening_date date not null,
  phone text not null,
  email text not null,
  address jsonb not null,
  status merchant_status not null,
  reject_reason text,
  created_at timestamptz(3) not null,
  -- The time of the latest submission for review.
  submitted_at timestamptz(3)
);
create unique index merchants_email_unique on merchants (email) where status <> 'deleted';
-- A draft or a rejected application does not reserve the tax ID.
create unique index merchants_tax_id_unique on merchants (tax_id)
  where status in ('pending_review', 'active', 'blocked');
create index on merchants (phone);
create index on merchants (submitted_at) where status = 'pending_review';

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  device_name text,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  -- Null until the session's app first polls for notifications.
  last_active_at timestamptz(3)
);
create index on sessions (user_id);

-- rate-limiter-flexible requires these columns in this order.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
