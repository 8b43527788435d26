create type sale_method as enum ('tap', 'machine', 'typed', 'link', 'slip', 'pix');
create type sale_status as enum
  ('pending', 'approved', 'declined', 'paid', 'expired', 'canceled', 'refunded');
create type card_funding as enum ('credit', 'debit');
create type refund_status as enum ('pending', 'completed', 'failed');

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
  -- True for the settlement of a single Pix sale, which is never a receivable.
  is_instant boolean not null default false,
  check (net_cents = buyer_total_cents - fee_cents)
);
create index on settlements (merchant_id, created_at, id) where not is_instant;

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
-- Each filter of the sales list seeks its own index, so a rare method or status reads no other rows.
create index on sales (merchant_id, method, occurred_at, id);
create index on sales (merchant_id, status, occurred_at, id);
create index on sales (merchant_id, method, status, occurred_at, id);
create index sales_refunded on sales (merchant_id, refunded_at, paid_at) include (net_cents)
  where status = 'refunded';
create unique index sales_processor_ref_unique on sales (processor_ref)
  where processor_ref is not null;
-- Account deletion looks for open charges while it holds the merchant's lock.
create index sales_pending_by_merchant on sales (merchant_id) where status = 'pending';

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
create index on sale_daily_totals (merchant_id, status, date);
create index sale_daily_totals_receivable on sale_daily_totals (merchant_id, date)
  where receivable_count > 0;

-- Net sums of settled sales by the business dates of their settlement and of their payment.
create table settlement_daily_totals (
  merchant_id uuid not null references merchants,
  settlement_date date not null,
  payment_date date not null,
  net_cents bigint not null,
  primary key (merchant_id, settlement_date, payment_date)
);
