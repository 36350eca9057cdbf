ALTER TABLE `outbox` ADD `skipped_records` text;--> statement-breakpoint
UPDATE `orders` SET `content` = json_insert(`content`, '$.requiredProof', json('[]'), '$.cycle', null, '$.proofIssue', null, '$.customer.accountNumber', null, '$.customer.accessNote', null, '$.customer.isPositionVerified', json('false'));--> statement-breakpoint
UPDATE `visits` SET `entry` = json_insert(`entry`, '$.visit.integritySignals', json('[]'), '$.visit.receiverDocument', null);--> statement-breakpoint
-- The stored rows lack fields that the server may already hold, so they are downloaded again.
DELETE FROM `sync_state` WHERE `key` = 'changesCursor';
