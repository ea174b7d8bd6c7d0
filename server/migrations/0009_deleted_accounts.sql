CREATE TABLE "deleted_accounts" (
	"owner_hash" text PRIMARY KEY NOT NULL
);
