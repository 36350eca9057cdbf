CREATE TABLE "integrity_progress" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"next_xid" "xid8" NOT NULL,
	CONSTRAINT "integrity_progress_singleton_check" CHECK (singleton)
);
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "unattended_allowed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "handover_method" text DEFAULT 'in_person' NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "integrity_signals" jsonb DEFAULT '[]'::jsonb NOT NULL;