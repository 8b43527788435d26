create type authorization_status as enum ('pending', 'approved', 'declined');
create type card_machine_status as enum ('pairing', 'paired', 'removing', 'removed');
create type charge_processor_status as enum ('unregistered', 'open', 'closed');
create type refund_reason as enum (
  'merchant_request', 'duplicate_payment', 'wrong_amount', 'invalid_terms', 'account_closed',
  'unknown_recipient');

-- One row for each pairing. Its ID is the reference sent to the processor.
create table card_machines (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  status card_machine_status not null,
  name text not null,
  model text,
  serial_number text,
  created_at timestamptz(3) not null,
  check (status <> 'paired' or (model, serial_number) is not null)
);
create index on card_machines (merchant_id) where status = 'paired';
create index on card_machines (created_at) where status in ('pairing', 'removing');

-- What a buyer needs to pay a link, slip, Pix or card machine sale.
create table charges (
  id uuid primary key,
  sale_id uuid not null unique references sales,
  url text,
  digitable_line text,
  pix_code text,
  payer_name text,
  payer_tax_id text,
  due_date date,
  expires_at timestamptz(3) not null,
  -- The last segment of `url`.
  token text unique,
  card_machine_id uuid references card_machines,
  -- What the processor has confirmed. A job makes it follow the status of the sale.
  processor_status charge_processor_status not null default 'unregistered'
);
create index on charges (card_machine_id) where processor_status <> 'closed';

-- The ID of a row is the reference sent to the processor.
create table card_authorizations (
  id uuid primary key,
  sale_id uuid not null references sales,
  status authorization_status not null,
  decline_reason text,
  created_at timestamptz(3) not null
);
create index on card_authorizations (sale_id);
create index on card_authorizations (created_at) where status = 'pending';
create unique index card_authorizations_one_per_sale on card_authorizations (sale_id)
  where status <> 'declined';

-- A payment that goes back to its payer. The ID of a row is the reference sent to the processor.
create table refunds (
  id uuid primary key,
  payment_id text not null,
  merchant_id uuid references merchants,
  -- Null for a payment that was never recorded on a sale or an account.
  sale_id uuid references sales,
  amount_cents bigint not null check (amount_cents > 0),
  reason refund_reason not null,
  status refund_status not null default 'pending',
  scheduled_for timestamptz(3) not null,
  check ((sale_id is not null) = (reason = 'merchant_request'))
);
create unique index refunds_one_per_payment on refunds (payment_id) where status <> 'failed';
create index on refunds (scheduled_for) where status = 'pending';
