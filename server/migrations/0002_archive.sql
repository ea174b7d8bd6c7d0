CREATE TABLE "archive_revision" (
	"id" integer PRIMARY KEY NOT NULL,
	"written" integer NOT NULL,
	"published" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "class_indexes" (
	"season" integer NOT NULL,
	"class_code" text NOT NULL,
	"name" text NOT NULL,
	"index" double precision NOT NULL,
	CONSTRAINT "class_indexes_season_class_code_pk" PRIMARY KEY("season","class_code")
);
--> statement-breakpoint
CREATE TABLE "class_sheets" (
	"event_id" integer NOT NULL,
	"edition" integer NOT NULL,
	"first_row" integer NOT NULL,
	"sheet" text NOT NULL,
	CONSTRAINT "class_sheets_event_id_edition_first_row_pk" PRIMARY KEY("event_id","edition","first_row")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"spellings" jsonb NOT NULL,
	"hidden" boolean NOT NULL,
	"merged_into" integer,
	"signature_ids" jsonb NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"end_date" date NOT NULL,
	"location_name" text NOT NULL,
	"region" text NOT NULL,
	"level" text NOT NULL,
	"rated" boolean NOT NULL,
	"status" text NOT NULL,
	"given" jsonb NOT NULL,
	"source_file" text NOT NULL,
	"source_format" text NOT NULL,
	"source_name" text,
	"source_date" date,
	"fingerprint" text NOT NULL,
	"edition" integer NOT NULL,
	"lineup" text NOT NULL,
	"driver_ids" text NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "labels" (
	"id" integer PRIMARY KEY NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"town" text NOT NULL,
	"region" text NOT NULL,
	"member_number" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unpublished_changes" (
	"revision" integer PRIMARY KEY NOT NULL,
	"signature_ids" jsonb NOT NULL,
	"outdated_event_id" integer
);
--> statement-breakpoint
ALTER TABLE "class_sheets" ADD CONSTRAINT "class_sheets_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drivers_by_revision" ON "drivers" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "events_by_revision" ON "events" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "events_by_end_date" ON "events" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "events_by_source_date" ON "events" USING btree ("source_date");--> statement-breakpoint
CREATE INDEX "events_by_fingerprint" ON "events" USING btree ("fingerprint");--> statement-breakpoint
CREATE INDEX "events_by_source_file" ON "events" USING btree ("source_file");