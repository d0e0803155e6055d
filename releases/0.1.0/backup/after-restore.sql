insert into public.outgoing_pause (reason, since) values ('Restored from the backup of 2027-01-06T08:07:30.927Z', now()) on conflict do nothing;
