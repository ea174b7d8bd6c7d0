ALTER TABLE "notebooks" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notebooks" ADD COLUMN "text_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notebooks" ADD COLUMN "unsettled" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
UPDATE "notebooks" SET ("record_count", "text_bytes") = (
	SELECT count(*), coalesce(sum(octet_length(concat("record"->>'title', "record"->>'notes', "record"->>'swayFront', "record"->>'swayRear'))), 0)
	FROM "notebook_records" WHERE "notebook_records"."user_id" = "notebooks"."user_id"
);
