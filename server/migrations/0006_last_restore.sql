CREATE TABLE "last_restore" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
