ALTER TABLE "bookings" ADD CONSTRAINT "bookings_designer_overlap" EXCLUDE USING gist (
	"designer_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&
) WHERE ("status" IN ('pending', 'confirmed'));--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_overlap" EXCLUDE USING gist (
	"customer_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&
) WHERE ("status" IN ('pending', 'confirmed'));--> statement-breakpoint
-- Counters that a database crash may reset need not wait for the disk.
ALTER TABLE "rate_limits" SET UNLOGGED;
