create type sale_method as enum ('tap', 'machine', 'typed', 'link', 'slip', 'pix');
create type sale_status as enum
  ('pending', 'approved', 'declined', 'paid', 'expired', 'canceled', 'refunded');
create type card_funding as enum ('credit', 'debit');
create type refund_status as enum ('pending', 'completed', 'failed');
create type authorization_status as enum ('pending', 'approved', 'declined');

create table payment_settings (
  merchant_id uuid primary key references merchants,
  tap_on_phone boolean not null default true,
  card_machine boolean not null default true,
  typed boolean not null default true,
  link boolean not null default true,
  slip boolean not null default true,
  pix boolean not null default true,
  fee_pass_through_default boolean not null default false,
  max_installments integer not null default 24 check (max_installments between 1 and 24)
);

create table fee_rates (
  method sale_method not null,
  card_funding card_funding,
  installments integer not null check (installments between 1 and 24),
  rate_basis_points integer not null check (rate_basis_points between 0 and 9999),
  fixed_fee_cents integer not null check (fixed_fee_cents >= 0),
  unique (method, card_funding, installments)
);

insert into fee_rates values
  ('tap', 'debit', 1, 129, 0),
  ('machine', 'debit', 1, 129, 0),
  ('tap', 'credit', 1, 299, 0),
  ('machine', 'credit', 1, 299, 0),
  ('typed', 'credit', 1, 349, 0),
  ('link', 'credit', 1, 349, 0),
  ('slip', null, 1, 0, 199),
  ('pix', null, 1, 0, 0);
insert into fee_rates
  select method, 'credit', installments, 400 + 50 * installments, 0
  from unnest('{tap,machine,typed,link}'::sale_method[]) as method,
    generate_series(2, 24) as installments;

create table settlements (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  settlement_date date not null,
  sale_count integer not null,
  buyer_total_cents bigint not null,
  fee_cents bigint not null,
  net_cents bigint not null,
  created_at timestamptz(3) not null,
  check (net_cents = buyer_total_cents - fee_cents)
);
create index on settlements (merchant_id, created_at, id);

create table sales (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  method sale_method not null,
  status sale_status not null,
  card_funding card_funding,
  installments integer not null,
  fee_pass_through boolean not null,
  rate_basis_points integer not null,
  fixed_fee_cents integer not null,
  gross_cents integer not null,
  buyer_total_cents integer not null,
  fee_cents integer not null,
  net_cents integer not null check (net_cents > 0),
  description text,
  card_brand text,
  last4 text,
  authorization_code text,
  decline_reason text,
  -- The processor's ID of the payment.
  processor_ref text,
  -- The expected date until `settlement_id` is set, then the actual date.
  settlement_date date,
  -- Deferred, because a settlement's totals are known only after its sales are assigned.
  settlement_id uuid references settlements deferrable initially deferred,
  refund_status refund_status,
  refunded_at timestamptz(3),
  paid_at timestamptz(3),
  created_at timestamptz(3) not null,
  occurred_at timestamptz(3) not null generated always as (coalesce(paid_at, created_at)) stored,
  check (fee_cents = buyer_total_cents - net_cents)
);
create index on sales (merchant_id, occurred_at, id);
create index on sales (settlement_id, occurred_at, id) where settlement_id is not null;
create index sales_unsettled on sales (merchant_id, settlement_date, occurred_at, id)
  where settlement_id is null and status in ('approved', 'paid');

-- What a buyer needs to pay a link, slip or Pix sale.
create table charges (
  id uuid primary key,
  sale_id uuid not null unique references sales,
  url text,
  digitable_line text,
  pix_code text,
  payer_name text,
  payer_tax_id text,
  due_date date,
  expires_at timestamptz(3) not null
);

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

-- Sums of `sales` by the business date of `occurred_at`, updated in each sale's transaction.
create table sale_daily_totals (
  merchant_id uuid not null references merchants,
  date date not null,
  method sale_method not null,
  status sale_status not null,
  sale_count integer not null,
  gross_cents bigint not null,
  buyer_total_cents bigint not null,
  net_cents bigint not null,
  -- The paid sales of this row that no settlement has taken yet.
  receivable_count integer not null,
  receivable_cents bigint not null,
  primary key (merchant_id, date, method, status)
);
