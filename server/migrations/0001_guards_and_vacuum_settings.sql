INSERT INTO database_state DEFAULT VALUES;--> statement-breakpoint
CREATE FUNCTION refuse_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'operation=% is not allowed on table=%', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END $$;--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON status_history EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON evidence_files EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON zones EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON users EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON customers EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON orders EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON visits EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
CREATE TRIGGER no_delete BEFORE DELETE OR TRUNCATE ON notifications EXECUTE FUNCTION refuse_statement();
--> statement-breakpoint
-- Reports read indexes alone only for vacuumed pages. By default a vacuum waits until a fifth of the
-- table has changed, which is many days of work.
ALTER TABLE visits SET (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 5000, autovacuum_analyze_scale_factor = 0.005);--> statement-breakpoint
ALTER TABLE orders SET (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 5000, autovacuum_analyze_scale_factor = 0.005, autovacuum_vacuum_scale_factor = 0.005);
