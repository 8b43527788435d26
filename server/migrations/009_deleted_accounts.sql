-- A deleted applicant is a deleted merchant whose e-mail was erased.
update merchants
set address = '{"postalCode": "", "street": "", "number": "", "district": "", "city": "", "state": ""}'
where status = 'deleted' and email = '';

-- The sessions that a deletion ended, so that a 401 can name the cause. A row identifies nobody.
create table deleted_account_tokens (
  token_hash text primary key,
  expires_at timestamptz(3) not null
);
