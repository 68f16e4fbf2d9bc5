CREATE TABLE `calendar_links` (
	`timetable_id` text NOT NULL,
	`session_id` text NOT NULL,
	`occurrence_date` text NOT NULL,
	`system_event_id` text NOT NULL,
	PRIMARY KEY(`timetable_id`, `session_id`, `occurrence_date`),
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `courses` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`name` text NOT NULL,
	`abbreviated_name` text,
	`instructor` text,
	`classroom` text,
	`note` text,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`lat` real,
	`lng` real,
	`place_name` text,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "courses_name" CHECK(length("courses"."name") BETWEEN 1 AND 200),
	CONSTRAINT "courses_color" CHECK("courses"."color" LIKE '#______'),
	CONSTRAINT "courses_location" CHECK(("courses"."lat" IS NULL) = ("courses"."lng" IS NULL) AND abs("courses"."lat") <= 90 AND abs("courses"."lng") <= 180)
);
--> statement-breakpoint
CREATE INDEX `courses_timetable` ON `courses` (`timetable_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`course_id` text NOT NULL,
	`weekday` integer NOT NULL,
	`start_period` integer NOT NULL,
	`period_count` integer NOT NULL,
	`weeks` text NOT NULL,
	`custom_start` text,
	`custom_end` text,
	`classroom` text,
	`instructor` text,
	`lat` real,
	`lng` real,
	`place_name` text,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "sessions_weekday" CHECK("sessions"."weekday" BETWEEN 1 AND 7),
	CONSTRAINT "sessions_start_period" CHECK("sessions"."start_period" BETWEEN 1 AND 48),
	CONSTRAINT "sessions_period_count" CHECK("sessions"."period_count" BETWEEN 1 AND 48),
	CONSTRAINT "sessions_weeks" CHECK(json_array_length("sessions"."weeks") > 0),
	CONSTRAINT "sessions_custom_times" CHECK(("sessions"."custom_start" IS NULL) = ("sessions"."custom_end" IS NULL) AND "sessions"."custom_end" > "sessions"."custom_start"),
	CONSTRAINT "sessions_location" CHECK(("sessions"."lat" IS NULL) = ("sessions"."lng" IS NULL) AND abs("sessions"."lat") <= 90 AND abs("sessions"."lng") <= 180)
);
--> statement-breakpoint
CREATE INDEX `sessions_course` ON `sessions` (`course_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`course_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`start` text NOT NULL,
	`end` text,
	`note` text,
	`done` integer NOT NULL,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "items_kind" CHECK("items"."kind" IN ('event', 'reminder')),
	CONSTRAINT "items_title" CHECK(length("items"."title") BETWEEN 1 AND 200),
	CONSTRAINT "items_end" CHECK("items"."end" > "items"."start")
);
--> statement-breakpoint
CREATE INDEX `items_timetable` ON `items` (`timetable_id`);--> statement-breakpoint
CREATE INDEX `items_course` ON `items` (`course_id`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`course_id` text,
	`minutes_before` integer NOT NULL,
	`style` text NOT NULL,
	`enabled` integer NOT NULL,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "reminders_minutes_before" CHECK("reminders"."minutes_before" BETWEEN 0 AND 10080),
	CONSTRAINT "reminders_style" CHECK("reminders"."style" IN ('normal', 'alarm'))
);
--> statement-breakpoint
CREATE INDEX `reminders_timetable` ON `reminders` (`timetable_id`);--> statement-breakpoint
CREATE INDEX `reminders_course` ON `reminders` (`course_id`);--> statement-breakpoint
CREATE TABLE `schedule_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`name` text,
	`end_date` text,
	`skips_weeks` integer,
	`source_date` text,
	`session_id` text,
	`course_id` text,
	`new_date` text,
	`start` text,
	`end` text,
	`classroom` text,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "schedule_changes_date" CHECK("schedule_changes"."date" IS date("schedule_changes"."date")),
	CONSTRAINT "schedule_changes_end_date" CHECK("schedule_changes"."end_date" >= "schedule_changes"."date"),
	CONSTRAINT "schedule_changes_times" CHECK(("schedule_changes"."start" IS NULL) = ("schedule_changes"."end" IS NULL) AND "schedule_changes"."end" > "schedule_changes"."start"),
	CONSTRAINT "schedule_changes_kind" CHECK(CASE "schedule_changes"."kind"
        WHEN 'daysOff' THEN "schedule_changes"."name" IS NOT NULL AND "schedule_changes"."end_date" IS NOT NULL
        WHEN 'makeUpDay' THEN "schedule_changes"."source_date" IS NOT NULL
        WHEN 'cancellation' THEN "schedule_changes"."session_id" IS NOT NULL
        WHEN 'adjustment' THEN "schedule_changes"."session_id" IS NOT NULL
        WHEN 'extraClass' THEN "schedule_changes"."course_id" IS NOT NULL AND "schedule_changes"."start" IS NOT NULL
        ELSE 0 END)
);
--> statement-breakpoint
CREATE INDEX `schedule_changes_timetable` ON `schedule_changes` (`timetable_id`);--> statement-breakpoint
CREATE INDEX `schedule_changes_course` ON `schedule_changes` (`course_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `schedule_changes_one_per_class` ON `schedule_changes` (`session_id`,`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `schedule_changes_one_make_up_per_date` ON `schedule_changes` (`timetable_id`,`date`) WHERE kind = 'makeUpDay';--> statement-breakpoint
CREATE TABLE `periods` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`index` integer NOT NULL,
	`start` text NOT NULL,
	`duration_min` integer NOT NULL,
	`break_after_min` integer NOT NULL,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "periods_index" CHECK("periods"."index" BETWEEN 1 AND 48),
	CONSTRAINT "periods_start" CHECK("periods"."start" GLOB '[0-2][0-9]:[0-5][0-9]'),
	CONSTRAINT "periods_duration" CHECK("periods"."duration_min" BETWEEN 5 AND 240),
	CONSTRAINT "periods_break" CHECK("periods"."break_after_min" BETWEEN 0 AND 120)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `periods_timetable_index` ON `periods` (`timetable_id`,`index`);--> statement-breakpoint
CREATE TABLE `timetables` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`term_start` text NOT NULL,
	`week_count` integer NOT NULL,
	`first_weekday` integer NOT NULL,
	`is_active` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "timetables_name" CHECK(length("timetables"."name") BETWEEN 1 AND 200),
	CONSTRAINT "timetables_term_start" CHECK("timetables"."term_start" IS date("timetables"."term_start")),
	CONSTRAINT "timetables_week_count" CHECK("timetables"."week_count" BETWEEN 1 AND 30),
	CONSTRAINT "timetables_first_weekday" CHECK("timetables"."first_weekday" IN (1, 6, 7))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `timetables_one_active` ON `timetables` (`is_active`) WHERE is_active = 1;