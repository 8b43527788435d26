-- Null until the session's app first polls for notifications.
alter table sessions add column last_active_at timestamptz(3);

create index notifications_unread on notifications (account_id, sequence_number)
  where read_at is null;

-- Account deletion looks for open charges while it holds the merchant's lock.
create index sales_pending_by_merchant on sales (merchant_id) where status = 'pending';
