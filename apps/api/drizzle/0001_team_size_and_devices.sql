ALTER TABLE "members" ADD COLUMN "devices" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "teams" SET "bytes" = (SELECT coalesce(sum(octet_length("body")), 0) FROM "records" WHERE "team_id" = "teams"."id");
