-- The ledger is append-only. DELETE remains for account deletion.
REVOKE UPDATE ON point_entries FROM pg_database_owner;
