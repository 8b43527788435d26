create extension if not exists btree_gin;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- A generated column needs an immutable function, which `unaccent` is once its dictionary is fixed.
create function normalize_search_text(text) returns text language sql immutable parallel safe
  return lower(unaccent('unaccent', $1));

-- The payer is copied from `charges`, so that one scan of `sales` answers a search in list order.
alter table sales add charge_payer_name text;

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
