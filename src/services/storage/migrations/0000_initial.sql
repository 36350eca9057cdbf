CREATE TABLE `audit_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`action` text NOT NULL,
	`entity_id` text NOT NULL,
	`at` text NOT NULL,
	`uploaded_at` text
);
--> statement-breakpoint
CREATE INDEX `audit_entries_uploaded_at_index` ON `audit_entries` (`uploaded_at`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`order_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `evidence_copies` (
	`path` text PRIMARY KEY NOT NULL,
	`acknowledged_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`received_at` text NOT NULL,
	`read_state` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_received_at_index` ON `notifications` (`received_at`);--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`search_text` text NOT NULL,
	`is_hidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`order_id` text,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer,
	`last_error` text,
	`created_at` text NOT NULL,
	`completed_at` text,
	`subject` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_state_index` ON `outbox` (`state`,`completed_at`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`outcome` text NOT NULL,
	`outcome_state` text NOT NULL,
	`occurred_at` text NOT NULL,
	`business_date` text NOT NULL,
	`search_text` text NOT NULL,
	`is_downloaded` integer NOT NULL,
	`entry` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visits_order_id_index` ON `visits` (`order_id`);--> statement-breakpoint
CREATE INDEX `visits_date_index` ON `visits` (`business_date`,`occurred_at`,`id`,`outcome`,`search_text`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
