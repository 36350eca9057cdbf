ALTER TYPE "public"."order_status" ADD VALUE 'cancelled';--> statement-breakpoint
CREATE TABLE "upload_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"device_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	"capture_deadline" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_statuses" (
	"user_id" text NOT NULL,
	"device_id" text NOT NULL,
	"last_contact_at" timestamp (3) with time zone NOT NULL,
	"unsent_count" integer NOT NULL,
	CONSTRAINT "device_statuses_user_id_device_id_pk" PRIMARY KEY("user_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "record_revisions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "record_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entity_name" text NOT NULL,
	"entity_id" text NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"previous_values" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "visits" DROP CONSTRAINT "visits_delivery_check";--> statement-breakpoint
DROP INDEX "orders_open_index";--> statement-breakpoint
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
CREATE INDEX "upload_tokens_user_index" ON "upload_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "record_revisions_entity_index" ON "record_revisions" USING btree ("entity_id","replaced_at");--> statement-breakpoint
CREATE INDEX "orders_receipt_index" ON "orders" USING btree ("receipt_number");--> statement-breakpoint
CREATE INDEX "orders_cycle_index" ON "orders" USING btree ("cycle") WHERE cycle is not null;--> statement-breakpoint
CREATE INDEX "customers_account_index" ON "customers" USING btree ("account_number");--> statement-breakpoint
CREATE INDEX "orders_open_index" ON "orders" USING btree ("zone_id","courier_id","due_date") WHERE status in ('pending', 'en_route', 'rescheduled');--> statement-breakpoint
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
ALTER TABLE orders ALTER COLUMN created_at SET NOT NULL;
