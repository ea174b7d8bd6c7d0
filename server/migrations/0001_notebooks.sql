CREATE TABLE "notebook_records" (
	"user_id" integer NOT NULL,
	"id" uuid NOT NULL,
	"parent_id" uuid,
	"record" jsonb NOT NULL,
	"revision" bigint NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"clamped_versions" jsonb NOT NULL,
	CONSTRAINT "notebook_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notebooks" (
	"user_id" integer PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"purged_revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notebook_records" ADD CONSTRAINT "notebook_records_user_id_notebooks_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."notebooks"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notebooks" ADD CONSTRAINT "notebooks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notebook_records_user_id_revision_index" ON "notebook_records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "notebook_records_user_id_parent_id_index" ON "notebook_records" USING btree ("user_id","parent_id");--> statement-breakpoint
CREATE INDEX "notebook_records_deleted_at_index" ON "notebook_records" USING btree ("deleted_at") WHERE "notebook_records"."deleted_at" is not null;