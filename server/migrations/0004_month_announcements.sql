CREATE TABLE "month_announcements" (
	"year" integer NOT NULL,
	"month" integer NOT NULL,
	"start_date" date NOT NULL,
	"notified_at" timestamp (3) with time zone,
	CONSTRAINT "month_announcements_year_month_pk" PRIMARY KEY("year","month")
);
