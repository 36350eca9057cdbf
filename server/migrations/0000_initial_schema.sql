CREATE TYPE "public"."order_status" AS ENUM('pending', 'en_route', 'delivered', 'rejected', 'rescheduled');--> statement-breakpoint
CREATE TYPE "public"."order_priority" AS ENUM('low', 'normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('courier', 'supervisor');--> statement-breakpoint
CREATE TYPE "public"."outcome_state" AS ENUM('applied', 'not_applied', 'reopened');--> statement-breakpoint
CREATE TYPE "public"."review_state" AS ENUM('none', 'pending', 'accepted', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."visit_kind" AS ENUM('delivery', 'incident');--> statement-breakpoint
CREATE TYPE "public"."visit_outcome" AS ENUM('delivered', 'rejected', 'rescheduled');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" text,
	"user_id" text,
	"action" text NOT NULL,
	"entity_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"device_id" text,
	"details" jsonb,
	"created_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" jsonb,
	CONSTRAINT "idempotency_keys_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"device_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"app_code_challenge" text NOT NULL,
	"device_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"app_code_challenge" text NOT NULL,
	"user_id" text NOT NULL,
	"name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"device_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" text PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"order_id" text,
	"content" jsonb NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backups" (
	"id" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"damaged_evidence_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "database_state" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"previous_epoch" uuid,
	"previous_epoch_boundary_xid" text,
	CONSTRAINT "database_state_singleton_check" CHECK (singleton)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"receipt_number" text NOT NULL,
	"qr_value" text NOT NULL,
	"customer_id" text NOT NULL,
	"zone_id" text NOT NULL,
	"courier_id" text NOT NULL,
	"former_courier_ids" text[] DEFAULT '{}' NOT NULL,
	"priority" "order_priority" DEFAULT 'normal' NOT NULL,
	"high_value" boolean DEFAULT false NOT NULL,
	"status" "order_status" DEFAULT 'pending' NOT NULL,
	"due_date" date NOT NULL,
	"rescheduled_to" date,
	"scheduled_date" date GENERATED ALWAYS AS (coalesce(rescheduled_to, due_date)) STORED NOT NULL,
	"route_sequence" integer,
	"search_text" text NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "orders_qr_value_unique" UNIQUE("qr_value"),
	CONSTRAINT "orders_rescheduled_date_check" CHECK (status <> 'rescheduled' or rescheduled_to is not null)
);
--> statement-breakpoint
CREATE TABLE "status_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "status_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" text NOT NULL,
	"event" text NOT NULL,
	"status" "order_status" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"user_id" text,
	"created_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"zone_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"zone_ids" text[] DEFAULT '{}' NOT NULL,
	"language" text,
	"daily_goal" integer DEFAULT 0 NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL,
	"contractor_id" text NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "evidence_files" (
	"path" text PRIMARY KEY NOT NULL,
	"visit_id" text NOT NULL,
	"sha256" text NOT NULL,
	"byte_count" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"created_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" "visit_kind" NOT NULL,
	"order_id" text NOT NULL,
	"courier_id" text NOT NULL,
	"zone_id" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"business_date" date NOT NULL,
	"business_hour" smallint NOT NULL,
	"on_time" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"distance_m" double precision,
	"photo_paths" text[] DEFAULT '{}' NOT NULL,
	"outcome" "visit_outcome" NOT NULL,
	"outcome_state" "outcome_state" NOT NULL,
	"scanned_value" text,
	"scan_method" text,
	"location_captured_at" timestamp (3) with time zone,
	"out_of_zone" boolean DEFAULT false NOT NULL,
	"receiver_name" text,
	"receiver_relation" text,
	"signature_path" text,
	"biometric_passed" boolean,
	"reason" text,
	"note" text,
	"rescheduled_to" date,
	"review_state" "review_state" NOT NULL,
	"review_reasons" text[] DEFAULT '{}' NOT NULL,
	"review_comment" text,
	"reviewed_by" text,
	"reviewed_at" timestamp (3) with time zone,
	"order_version" integer NOT NULL,
	"request_hash" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"created_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"change_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "visits_delivery_check" CHECK (kind <> 'delivery' or (outcome = 'delivered' and (lat, lng, scanned_value, scan_method, location_captured_at) is not null)),
	CONSTRAINT "visits_incident_check" CHECK (kind <> 'incident' or (outcome <> 'delivered' and (reason, note) is not null))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_history" ADD CONSTRAINT "status_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_files" ADD CONSTRAINT "evidence_files_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_feed_index" ON "audit_entries" USING btree ("created_xid","id");--> statement-breakpoint
CREATE UNIQUE INDEX "audit_entries_client_id_index" ON "audit_entries" USING btree ("user_id","client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_created_index" ON "sign_in_attempts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "orders_courier_change_index" ON "orders" USING btree ("courier_id","change_xid");--> statement-breakpoint
CREATE INDEX "orders_courier_schedule_index" ON "orders" USING btree ("courier_id","scheduled_date");--> statement-breakpoint
CREATE INDEX "orders_customer_index" ON "orders" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "orders_progress_index" ON "orders" USING btree ("zone_id","scheduled_date","courier_id","status");--> statement-breakpoint
CREATE INDEX "orders_open_index" ON "orders" USING btree ("zone_id","courier_id","due_date") WHERE status not in ('delivered', 'rejected');--> statement-breakpoint
CREATE INDEX "orders_former_courier_index" ON "orders" USING gin ("former_courier_ids") WITH (fastupdate=false) WHERE former_courier_ids <> '{}';--> statement-breakpoint
CREATE INDEX "status_history_order_index" ON "status_history" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "status_history_feed_index" ON "status_history" USING btree ("created_xid","id");--> statement-breakpoint
CREATE INDEX "evidence_files_visit_index" ON "evidence_files" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "evidence_files_backup_index" ON "evidence_files" USING btree ("created_xid","path");--> statement-breakpoint
CREATE INDEX "visits_order_index" ON "visits" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "visits_courier_time_index" ON "visits" USING btree ("courier_id","occurred_at");--> statement-breakpoint
CREATE INDEX "visits_courier_change_index" ON "visits" USING btree ("courier_id","change_xid");--> statement-breakpoint
CREATE INDEX "visits_feed_index" ON "visits" USING btree ("created_xid","id");--> statement-breakpoint
CREATE INDEX "visits_outcome_report_index" ON "visits" USING btree ("zone_id","business_date","outcome","courier_id","business_hour","on_time") WHERE outcome_state = 'applied';--> statement-breakpoint
CREATE INDEX "visits_heat_map_index" ON "visits" USING btree ("zone_id","business_date","lat","lng") WHERE outcome_state = 'applied' and outcome = 'delivered';--> statement-breakpoint
CREATE INDEX "visits_incident_report_index" ON "visits" USING btree ("zone_id","business_date","reason") WHERE kind = 'incident';--> statement-breakpoint
CREATE INDEX "visits_out_of_zone_index" ON "visits" USING btree ("zone_id","business_date") WHERE out_of_zone;--> statement-breakpoint
CREATE INDEX "visits_pending_review_index" ON "visits" USING btree ("zone_id","occurred_at") WHERE review_state = 'pending';--> statement-breakpoint
CREATE INDEX "visits_decided_review_index" ON "visits" USING btree ("zone_id","reviewed_at") WHERE review_state in ('accepted', 'rejected');--> statement-breakpoint
CREATE INDEX "visits_evidence_path_index" ON "visits" USING gin (array_remove(array_append(photo_paths, signature_path), null)) WITH (fastupdate=false);