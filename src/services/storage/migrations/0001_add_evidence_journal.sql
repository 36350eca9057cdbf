CREATE TABLE `evidence_journal` (
	`path` text PRIMARY KEY NOT NULL,
	`written_at_ms` integer NOT NULL,
	`source_path` text,
	`content_base64` text
);
