CREATE TABLE "departed_contacts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"contact" text NOT NULL,
	"keep_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "departed_contacts" ADD CONSTRAINT "departed_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
INSERT INTO "departed_contacts" SELECT "seller_id", "contact", "deleted_at"
FROM "payout_accounts" JOIN "users" ON "users"."id" = "seller_id" WHERE "contact" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "payout_accounts" DROP COLUMN "contact";