CREATE TABLE "drill_likes" (
	"drill_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "drill_likes_drill_id_user_id_pk" PRIMARY KEY("drill_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "drill_reports" (
	"drill_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "drill_reports_drill_id_user_id_pk" PRIMARY KEY("drill_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "drills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"likes" integer DEFAULT 0 NOT NULL,
	"key" text NOT NULL,
	"author" text NOT NULL,
	"terms" "tsvector" NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "drills_author_key_unique" UNIQUE("author_id","key")
);
--> statement-breakpoint
CREATE TABLE "hidden_authors" (
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "hidden_authors_user_id_author_id_pk" PRIMARY KEY("user_id","author_id")
);
--> statement-breakpoint
ALTER TABLE "drill_likes" ADD CONSTRAINT "drill_likes_drill_id_drills_id_fk" FOREIGN KEY ("drill_id") REFERENCES "public"."drills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_likes" ADD CONSTRAINT "drill_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_reports" ADD CONSTRAINT "drill_reports_drill_id_drills_id_fk" FOREIGN KEY ("drill_id") REFERENCES "public"."drills"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_reports" ADD CONSTRAINT "drill_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drills" ADD CONSTRAINT "drills_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drill_likes_user_id_index" ON "drill_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "drill_reports_user_id_index" ON "drill_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "drills_published_at_id_index" ON "drills" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "drills_likes_published_at_id_index" ON "drills" USING btree ("likes","published_at","id");--> statement-breakpoint
CREATE INDEX "drills_terms_index" ON "drills" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "hidden_authors_author_id_index" ON "hidden_authors" USING btree ("author_id");--> statement-breakpoint
-- Filters read the terms of many rows, so a long drill's content leaves the row before they do.
ALTER TABLE "drills" ALTER COLUMN "terms" SET STORAGE MAIN;--> statement-breakpoint
CREATE OR REPLACE FUNCTION "uncount_drill_like"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "drills" SET "likes" = "likes" - 1 WHERE "id" = OLD."drill_id";
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "uncount_drill_like" AFTER DELETE ON "drill_likes" FOR EACH ROW EXECUTE FUNCTION "uncount_drill_like"();
