CREATE TABLE `entries` (
	`date` text PRIMARY KEY NOT NULL,
	`orientation` text NOT NULL,
	`background` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`syncState` text NOT NULL,
	`cloudChangeTag` text,
	`isShared` integer NOT NULL,
	`strokes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_written_days` ON `entries` (`deleted`,`date`);--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursor` (
	`id` integer PRIMARY KEY NOT NULL,
	`identity` text,
	`token` text,
	`stopReason` text
);
--> statement-breakpoint
CREATE TABLE `sync_inbox` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`date` text PRIMARY KEY NOT NULL,
	`op` text NOT NULL,
	`queuedAt` text NOT NULL,
	`attempts` integer NOT NULL,
	`sentUpdatedAt` text
);
