-- Each distinct `sales.search_text` of a merchant. A shop repeats its descriptions, so this table
-- tells quickly whether a search has a match, and where in the list the first one can be.
create table sale_search_texts (
  merchant_id uuid not null,
  search_text text not null,
  -- Every sale with the text occurred before this time.
  used_until timestamptz(3) not null,
  primary key (merchant_id, search_text)
);

-- Rounding up keeps a repeated text from being rewritten more than once a day.
create function get_end_of_utc_day(timestamptz) returns timestamptz language sql stable
  return date_trunc('day', $1, 'UTC') + interval '24 hours';

create function record_search_text() returns trigger language plpgsql as $$
begin
  insert into sale_search_texts
  values (new.merchant_id, new.search_text, get_end_of_utc_day(new.occurred_at))
  on conflict (merchant_id, search_text) do update set used_until = excluded.used_until
    where sale_search_texts.used_until < excluded.used_until;
  return null;
end $$;

-- A deferred trigger takes its row lock last in every transaction, so it cannot cause a deadlock.
create constraint trigger sales_record_search_text
  after insert or update of search_text, occurred_at on sales
  deferrable initially deferred
  for each row when (new.search_text <> '') execute function record_search_text();

insert into sale_search_texts
select merchant_id, search_text, get_end_of_utc_day(max(occurred_at))
from sales where search_text <> '' group by 1, 2;

create index on sale_search_texts (merchant_id, used_until);
create index on sale_search_texts using gin (merchant_id, search_text gin_trgm_ops)
  with (gin_pending_list_limit = 128);

-- With the default 100 samples, one that matches by chance makes a rare text look common, and the
-- planner then reads the sales in order instead of using the trigram index.
alter table sales alter search_text set statistics 1000;
