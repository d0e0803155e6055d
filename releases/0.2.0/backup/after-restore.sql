insert into public.outgoing_pause (reason, since) values ('Restored from the backup of 2027-01-06T11:03:57.783Z', now()) on conflict do nothing;
