CREATE TABLE `badges` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`threshold` integer NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`deckId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`searchText` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`explanation` text NOT NULL,
	`trueStatement` text NOT NULL,
	`falseStatement` text NOT NULL,
	`source` text,
	`imageUrl` text,
	`visual` text,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cards_by_deck` ON `cards` (`deckId`,`sortIndex`,`id`);--> statement-breakpoint
CREATE INDEX `cards_deck_by_id` ON `cards` (`id`,`deckId`);--> statement-breakpoint
CREATE TABLE `clips` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`videoUrl` text NOT NULL,
	`posterUrl` text,
	`deckId` text,
	`durationSec` integer NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `decks` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`levels` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focus_tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`audioUrl` text NOT NULL,
	`durationSec` integer NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `placement_rows` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`round` integer NOT NULL,
	`level` text NOT NULL,
	`scoreYear` integer NOT NULL,
	`positionTitle` text NOT NULL,
	`institution` text NOT NULL,
	`province` text,
	`minScore` real NOT NULL,
	`quota` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `placement_rows_by_score` ON `placement_rows` (`level`,`year`,`minScore`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `score_coefficients` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`level` text NOT NULL,
	`base` real NOT NULL,
	`aptitudeWeight` real NOT NULL,
	`cultureWeight` real NOT NULL,
	`evidence` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `songs` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text NOT NULL,
	`title` text NOT NULL,
	`audioUrl` text NOT NULL,
	`durationSec` integer NOT NULL,
	`lyrics` text NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`section` text NOT NULL,
	`examWeight` integer NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `card_states` (
	`cardId` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`due` integer NOT NULL,
	`stability` real NOT NULL,
	`difficulty` real NOT NULL,
	`reps` integer NOT NULL,
	`lapses` integer NOT NULL,
	`lastReview` integer NOT NULL,
	`syncStatus` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `card_states_by_due` ON `card_states` (`due`);--> statement-breakpoint
CREATE TABLE `mock_exams` (
	`id` text PRIMARY KEY NOT NULL,
	`takenOn` text NOT NULL,
	`level` text NOT NULL,
	`aptitudeNet` real NOT NULL,
	`cultureNet` real NOT NULL,
	`isDeleted` integer NOT NULL,
	`syncStatus` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`cardId` text NOT NULL,
	`rating` text NOT NULL,
	`reviewedAt` integer NOT NULL,
	`elapsedMs` integer NOT NULL,
	`deviceId` text NOT NULL,
	`syncStatus` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_logs_by_card` ON `review_logs` (`cardId`,`reviewedAt`,`rating`);--> statement-breakpoint
CREATE INDEX `review_logs_by_time` ON `review_logs` (`reviewedAt`);--> statement-breakpoint
CREATE INDEX `review_logs_by_sync_status` ON `review_logs` (`syncStatus`);--> statement-breakpoint
CREATE TABLE `study_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`startedAt` integer NOT NULL,
	`localDate` text NOT NULL,
	`durationSec` integer NOT NULL,
	`cardsSeen` integer NOT NULL,
	`correct` integer NOT NULL,
	`syncStatus` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `study_sessions_by_date` ON `study_sessions` (`localDate`,`startedAt`,`durationSec`);--> statement-breakpoint
CREATE TABLE `user_badges` (
	`badgeId` text PRIMARY KEY NOT NULL,
	`earnedAt` integer NOT NULL,
	`syncStatus` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
