insert into public.outgoing_pause (reason, since) values ('Restored from the backup of 2027-01-06T13:41:25.936Z', now()) on conflict do nothing;
