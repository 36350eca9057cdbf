CREATE FUNCTION offset_transaction_id(xid8) RETURNS xid8 LANGUAGE sql STABLE PARALLEL SAFE RETURN $1;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
ALTER TYPE "public"."order_status" ADD VALUE 'cancelled';--> statement-breakpoint
CREATE TABLE "upload_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"device_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"capture_deadline" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "device_statuses" (
	"user_id" text NOT NULL,
	"device_id" text NOT NULL,
	"last_contact_at" timestamp (3) with time zone NOT NULL,
	"unsent_count" integer NOT NULL,
	CONSTRAINT "device_statuses_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);--> statement-breakpoint
CREATE TABLE "evidence_check_progress" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"checked_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "evidence_check_progress_singleton_check" CHECK (singleton)
);--> statement-breakpoint
CREATE TABLE "instance_marker" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"location" text,
	"server_started_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "lost_evidence_files" (
	"path" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "past_epochs" (
	"epoch" uuid PRIMARY KEY NOT NULL,
	"last_write_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "record_revisions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "record_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entity_name" text NOT NULL,
	"entity_id" text NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"previous_values" jsonb NOT NULL
);--> statement-breakpoint
ALTER TABLE "orders" DROP CONSTRAINT "orders_qr_value_unique";--> statement-breakpoint
ALTER TABLE "visits" DROP CONSTRAINT "visits_delivery_check";--> statement-breakpoint
DROP INDEX "orders_former_courier_index";--> statement-breakpoint
DROP INDEX "orders_customer_index";--> statement-breakpoint
DROP INDEX "orders_progress_index";--> statement-breakpoint
DROP INDEX "orders_open_index";--> statement-breakpoint
DROP INDEX "visits_incident_report_index";--> statement-breakpoint
ALTER TABLE "audit_entries" ALTER COLUMN "created_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "change_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "status_history" ALTER COLUMN "created_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "zones" ALTER COLUMN "change_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "evidence_files" ALTER COLUMN "created_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "visits" ALTER COLUMN "created_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "visits" ALTER COLUMN "change_xid" SET DEFAULT offset_transaction_id(pg_current_xact_id());--> statement-breakpoint
ALTER TABLE "api_keys" ADD COLUMN "read_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "required_proof" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "cycle" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "proof_issue" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "frozen_customer" jsonb;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "status_history" ADD COLUMN "from_courier_id" text;--> statement-breakpoint
ALTER TABLE "status_history" ADD COLUMN "to_courier_id" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "verified_lat" double precision;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "verified_lng" double precision;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "verified_visit_id" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "account_number" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "access_note" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contractor_id" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "read_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "geometry" jsonb;--> statement-breakpoint
ALTER TABLE "zones" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "snapshot" jsonb;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "receiver_document" text;--> statement-breakpoint
ALTER TABLE "upload_tokens" ADD CONSTRAINT "upload_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "database_state" DROP COLUMN "previous_epoch";--> statement-breakpoint
ALTER TABLE "database_state" DROP COLUMN "previous_epoch_boundary_xid";--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_delivery_check" CHECK (kind <> 'delivery' or (outcome = 'delivered' and (lat, lng, location_captured_at) is not null));--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON record_revisions EXECUTE FUNCTION refuse_statement();--> statement-breakpoint
UPDATE visits SET snapshot = jsonb_build_object(
  'receiptNumber', orders.receipt_number, 'customerId', customers.id, 'customerName', customers.name,
  'accountNumber', null, 'address', customers.address, 'lat', customers.lat, 'lng', customers.lng,
  'dueDate', orders.due_date, 'highValue', orders.high_value, 'zoneId', zones.id, 'zoneName', zones.name,
  'contractorId', zones.contractor_id, 'courierName', users.name, 'isReconstructed', true)
FROM orders, customers, zones, users
WHERE orders.id = visits.order_id AND customers.id = orders.customer_id
  AND zones.id = visits.zone_id AND users.id = visits.courier_id;--> statement-breakpoint
ALTER TABLE visits ALTER COLUMN snapshot SET NOT NULL;--> statement-breakpoint
UPDATE orders SET created_at = coalesce(
  (SELECT min(occurred_at) FROM status_history WHERE order_id = orders.id AND event = 'assigned'), 'epoch');--> statement-breakpoint
ALTER TABLE orders ALTER COLUMN created_at SET NOT NULL;--> statement-breakpoint
ALTER TABLE instance_marker SET UNLOGGED;--> statement-breakpoint
INSERT INTO instance_marker DEFAULT VALUES;--> statement-breakpoint
ALTER TABLE orders ADD CONSTRAINT orders_qr_value_unique EXCLUDE USING hash (qr_value WITH =);--> statement-breakpoint
-- Stored codes take the canonical form, unless that would make two of them equal.
UPDATE orders SET qr_value = candidate.code FROM (
  SELECT DISTINCT ON (code) id, code FROM (SELECT id, qr_value, btrim(regexp_replace(btrim(regexp_replace(qr_value, '[\x01-\x1f\x7f]', '', 'g')), '^\][A-Za-z][0-9]', '')) AS code FROM orders WHERE qr_value ~ '[\x01-\x1f\x7f]|^\][A-Za-z][0-9]') AS stored
  WHERE code <> '' AND NOT EXISTS (SELECT FROM orders AS other WHERE other.qr_value = stored.code) ORDER BY code, id) AS candidate
WHERE orders.id = candidate.id;--> statement-breakpoint
-- Coordinates at 0,0 or over 20 km outside the zone are moved to a revision that no visit reads.
WITH outline AS MATERIALIZED (
  SELECT id, scale, (SELECT string_agg(point((vertex->>1)::float8 * scale, (vertex->>0)::float8)::text, ',' ORDER BY position) FROM jsonb_array_elements(zones.polygon) WITH ORDINALITY AS ring(vertex, position))::polygon AS area
  FROM zones, cos(radians((zones.polygon->0->>0)::float8)) AS scale
), implausible AS MATERIALIZED (
  SELECT customers.id, lat, lng FROM customers JOIN outline ON outline.id = customers.zone_id
  WHERE (lat = 0 AND lng = 0) OR (point(lng * scale, lat) <-> area) * 111195 > 20000
), revision AS (
  INSERT INTO record_revisions (entity_name, entity_id, replaced_at, previous_values) SELECT 'customer', id, '1900-01-01Z', jsonb_build_object('lat', lat, 'lng', lng) FROM implausible
), audit AS (
  INSERT INTO audit_entries (action, entity_id, at) SELECT 'customer.coordinates_discarded', id, now() FROM implausible
), open_order AS (
  UPDATE orders SET change_xid = DEFAULT WHERE customer_id IN (SELECT id FROM implausible) AND status IN ('pending', 'en_route', 'rescheduled')
) UPDATE customers SET lat = NULL, lng = NULL WHERE id IN (SELECT id FROM implausible);--> statement-breakpoint
-- A rejected delivery does not count.
WITH changed AS (UPDATE visits SET outcome_state = 'not_applied', change_xid = DEFAULT
  WHERE kind = 'delivery' AND review_state = 'rejected' AND outcome_state = 'applied'
  RETURNING id, order_id)
INSERT INTO audit_entries (action, entity_id, at, details)
  SELECT 'review.outcome_changed', id, now(), jsonb_build_object('orderId', order_id, 'outcomeState', 'not_applied') FROM changed;--> statement-breakpoint
-- An accepted delivery that could not be applied, on an order where none counts, waits for a new decision.
WITH changed AS (UPDATE visits SET review_state = 'pending', reviewed_by = NULL, reviewed_at = NULL, review_comment = NULL, change_xid = DEFAULT
  WHERE kind = 'delivery' AND review_state = 'accepted' AND outcome_state = 'not_applied'
  AND NOT EXISTS (SELECT FROM visits counted WHERE counted.order_id = visits.order_id AND counted.kind = 'delivery' AND counted.outcome_state = 'applied')
  RETURNING id, order_id)
INSERT INTO audit_entries (action, entity_id, at, details)
  SELECT 'review.reopened', id, now(), jsonb_build_object('orderId', order_id) FROM changed;--> statement-breakpoint
-- A delivered order belongs to the courier who delivered it.
UPDATE orders SET courier_id = visits.courier_id, former_courier_ids = array_append(array_remove(orders.former_courier_ids, visits.courier_id), orders.courier_id), change_xid = DEFAULT
  FROM visits WHERE visits.order_id = orders.id AND visits.kind = 'delivery' AND visits.outcome_state = 'applied' AND orders.status = 'delivered' AND orders.courier_id <> visits.courier_id;--> statement-breakpoint
UPDATE orders SET proof_issue = CASE WHEN proofs.is_waiting THEN 'in_review' ELSE 'rejected' END, change_xid = DEFAULT
FROM (SELECT order_id, bool_or(review_state = 'pending') AS is_waiting FROM visits
  WHERE kind = 'delivery' AND outcome_state = 'not_applied' GROUP BY order_id) proofs
WHERE proofs.order_id = orders.id AND (proofs.is_waiting OR orders.status = 'delivered')
  AND NOT EXISTS (SELECT FROM visits WHERE visits.order_id = orders.id AND kind = 'delivery' AND outcome_state = 'applied');--> statement-breakpoint
-- A repeated decision is answered with its stored response, which needs a visit's new fields.
UPDATE idempotency_keys SET response = response || jsonb_build_object(
  'onTime', visits.on_time, 'integritySignals', visits.integrity_signals, 'receiverDocument', null)
FROM visits WHERE response ? 'outcomeState' AND visits.id = response ->> 'id';--> statement-breakpoint
CREATE INDEX "upload_tokens_user_index" ON "upload_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "record_revisions_entity_index" ON "record_revisions" USING btree ("entity_id","replaced_at");--> statement-breakpoint
CREATE INDEX "record_revisions_receipt_index" ON "record_revisions" USING btree ((previous_values ->> 'receiptNumber')) WHERE previous_values ->> 'receiptNumber' is not null;--> statement-breakpoint
CREATE INDEX "audit_entries_review_index" ON "audit_entries" USING btree ("created_xid","id") WHERE action like 'review.%';--> statement-breakpoint
CREATE INDEX "audit_entries_position_index" ON "audit_entries" USING btree ("created_xid","id") WHERE action like 'customer.position%';--> statement-breakpoint
CREATE INDEX "audit_entries_revocation_index" ON "audit_entries" USING btree ("at") WHERE action = 'session.revoked';--> statement-breakpoint
CREATE INDEX "audit_entries_decision_index" ON "audit_entries" USING btree ("entity_id") WHERE action in ('review.accepted', 'review.rejected');--> statement-breakpoint
CREATE INDEX "orders_receipt_index" ON "orders" USING btree ("receipt_number");--> statement-breakpoint
CREATE INDEX "orders_cycle_index" ON "orders" USING btree ("cycle","zone_id","receipt_number","id") WHERE cycle is not null;--> statement-breakpoint
CREATE INDEX "orders_unfrozen_customer_index" ON "orders" USING btree ("customer_id") WHERE frozen_customer is null;--> statement-breakpoint
CREATE INDEX "orders_courier_download_index" ON "orders" USING btree ("courier_id",(case when status in ('pending', 'en_route', 'rescheduled') then 'infinity' else status_changed_at end));--> statement-breakpoint
CREATE INDEX "orders_rejected_proof_index" ON "orders" USING btree ("zone_id") WHERE proof_issue = 'rejected';--> statement-breakpoint
CREATE INDEX "orders_search_index" ON "orders" USING gin (lower(regexp_replace(search_text, '[^A-Za-z0-9]', '', 'g')) gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "orders_receipt_search_index" ON "orders" USING btree (lower(regexp_replace(receipt_number, '[^A-Za-z0-9]', '', 'g')));--> statement-breakpoint
CREATE INDEX "orders_recent_index" ON "orders" USING btree ((case when status in ('pending', 'en_route', 'rescheduled') then 'infinity' else status_changed_at end),"zone_id","courier_id");--> statement-breakpoint
CREATE INDEX "orders_moved_change_index" ON "orders" USING btree ("change_xid") WHERE former_courier_ids <> '{}';--> statement-breakpoint
CREATE INDEX "customers_account_index" ON "customers" USING btree ("account_number");--> statement-breakpoint
CREATE INDEX "visits_reference_index" ON "visits" USING btree (substr(sha256("visits"."id"::bytea), 1, 6));--> statement-breakpoint
CREATE INDEX "visits_courier_review_index" ON "visits" USING btree ("courier_id",coalesce(reviewed_at, 'infinity')) WHERE review_state <> 'none';--> statement-breakpoint
CREATE INDEX "visits_declared_evidence_index" ON "visits" USING btree ("received_at") WHERE photo_paths <> '{}' or signature_path is not null;--> statement-breakpoint
CREATE INDEX "orders_customer_index" ON "orders" USING btree ("customer_id","due_date");--> statement-breakpoint
CREATE INDEX "orders_progress_index" ON "orders" USING btree ("zone_id","scheduled_date","courier_id","status","proof_issue");--> statement-breakpoint
CREATE INDEX "orders_open_index" ON "orders" USING btree ("zone_id","courier_id","due_date","scheduled_date") WITH (deduplicate_items=false) WHERE status in ('pending', 'en_route', 'rescheduled');--> statement-breakpoint
CREATE INDEX "visits_incident_report_index" ON "visits" USING btree ("zone_id","business_date","reason") WHERE kind = 'incident' and outcome_state = 'applied';--> statement-breakpoint
ANALYZE orders, visits;
