create type document_kind as enum ('id_front', 'id_back', 'selfie');
create type recovery_status as enum ('pending', 'approved', 'rejected', 'canceled', 'completed');

create table documents (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  kind document_kind not null,
  storage_path text not null,
  uploaded_at timestamptz(3) not null,
  unique (merchant_id, kind)
);

create table recovery_requests (
  id uuid primary key,
  -- Null when no account matched. The row exists so that the requester cannot tell.
  merchant_id uuid references merchants,
  token_hash text not null unique,
  device_name text,
  storage_path text not null,
  status recovery_status not null,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on recovery_requests (merchant_id);
create index on recovery_requests (expires_at) where status = 'pending';
