ALTER TABLE "orders" ADD COLUMN "unattended_allowed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "handover_method" text DEFAULT 'in_person' NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "integrity_signals" jsonb DEFAULT '[]'::jsonb NOT NULL;