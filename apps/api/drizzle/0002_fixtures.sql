CREATE TABLE "fixtures" (
	"competition" text NOT NULL,
	"league" text NOT NULL,
	"day" date NOT NULL,
	"time" text,
	"home" text NOT NULL,
	"away" text NOT NULL,
	"home_goals" integer,
	"away_goals" integer,
	CONSTRAINT "fixtures_competition_day_home_away_pk" PRIMARY KEY("competition","day","home","away")
);
--> statement-breakpoint
CREATE INDEX "fixtures_day_index" ON "fixtures" USING btree ("day");--> statement-breakpoint
CREATE INDEX "fixtures_league_day_index" ON "fixtures" USING btree ("league","day");--> statement-breakpoint
CREATE INDEX "fixtures_home_away_index" ON "fixtures" USING btree ("home","away");