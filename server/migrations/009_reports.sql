-- Each filter of the sales list seeks its own index, so a rare method or status reads no other rows.
create index on sales (merchant_id, method, occurred_at, id);
create index on sales (merchant_id, status, occurred_at, id);
create index on sales (merchant_id, method, status, occurred_at, id);

create index sales_refunded on sales (merchant_id, refunded_at, paid_at) include (net_cents)
  where status = 'refunded';

create index on sale_daily_totals (merchant_id, status, date);
create index sale_daily_totals_receivable on sale_daily_totals (merchant_id, date)
  where receivable_count > 0;

create extension if not exists btree_gin;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- A generated column needs an immutable function, which `unaccent` is once its dictionary is fixed.
create function normalize_search_text(text) returns text language sql immutable parallel safe
  return lower(unaccent('unaccent', $1));

-- The payer is copied from `charges`, so that one scan of `sales` answers a search in list order.
alter table sales add charge_payer_name text;
update sales set charge_payer_name = charges.payer_name from charges where sale_id = sales.id;

create function copy_charge_payer_name() returns trigger language plpgsql as $$
begin
  update sales set charge_payer_name = new.payer_name
  where id = new.sale_id and charge_payer_name is distinct from new.payer_name;
  return null;
end $$;
create trigger charges_copy_payer_name after insert or update of payer_name on charges
  for each row execute function copy_charge_payer_name();

-- Every word follows a space, so the pattern '% ab%' matches the start of a word.
alter table sales add search_text text generated always as (
  normalize_search_text(coalesce(' ' || description, '') || coalesce(' ' || charge_payer_name, ''))
) stored;

-- Every search reads the whole pending list, which is 4 MB by default.
create index sales_search on sales
  using gin (merchant_id, search_text gin_trgm_ops, gross_cents, buyer_total_cents, last4)
  with (gin_pending_list_limit = 128);

-- True for the settlement of a single Pix sale, which is never a receivable.
alter table settlements add is_instant boolean not null default false;
update settlements set is_instant = true
  where id in (select settlement_id from sales where method = 'pix');
drop index settlements_merchant_id_created_at_id_idx;
create index on settlements (merchant_id, created_at, id) where not is_instant;

create index movements_settlement on movements (settlement_id) where settlement_id is not null;

-- Net sums of settled sales by the business dates of their settlement and of their payment.
create table settlement_daily_totals (
  merchant_id uuid not null references merchants,
  settlement_date date not null,
  payment_date date not null,
  net_cents bigint not null,
  primary key (merchant_id, settlement_date, payment_date)
);
insert into settlement_daily_totals
  select merchant_id, settlement_date, (paid_at at time zone 'America/Sao_Paulo')::date, sum(net_cents)
  from sales where settlement_id is not null group by 1, 2, 3;
