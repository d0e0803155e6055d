CREATE TABLE "listing_tallies" (
	"seller_id" uuid NOT NULL,
	"status" text NOT NULL,
	"listings" integer NOT NULL,
	"low" integer NOT NULL,
	"units" bigint NOT NULL,
	"value_jpy" bigint NOT NULL,
	"merged" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "low_stock" integer GENERATED ALWAYS AS (case when ever_ordered and stock <= 3 then stock end) STORED;--> statement-breakpoint
CREATE INDEX "listing_tallies_seller_id_index" ON "listing_tallies" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "listing_tallies_merged_index" ON "listing_tallies" USING btree ("merged") WHERE not merged;--> statement-breakpoint
CREATE INDEX "listings_seller_id_low_stock_serial_index" ON "listings" USING btree ("seller_id","low_stock","serial") WHERE low_stock is not null and status = 'active';--> statement-breakpoint
CREATE INDEX "listings_seller_id_id_index" ON "listings" USING btree ("seller_id","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE FUNCTION tally_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO listing_tallies (seller_id, status, listings, low, units, value_jpy)
  SELECT seller_id, status, sum(sign), sum(sign * num_nonnulls(low_stock)), sum(sign * stock),
    sum(sign * stock * price_jpy)
  FROM (VALUES
    (-1, OLD.seller_id, OLD.status, OLD.low_stock, OLD.stock, OLD.price_jpy),
    (1, NEW.seller_id, NEW.status, NEW.low_stock, NEW.stock, NEW.price_jpy)
  ) side (sign, seller_id, status, low_stock, stock, price_jpy)
  WHERE status <> 'deleted' GROUP BY seller_id, status;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER listings_tally AFTER INSERT OR UPDATE OR DELETE ON listings
FOR EACH ROW EXECUTE FUNCTION tally_listing();
--> statement-breakpoint
INSERT INTO listing_tallies (seller_id, status, listings, low, units, value_jpy, merged)
SELECT seller_id, status, count(*), count(low_stock), sum(stock), sum(stock * price_jpy), true
FROM listings WHERE status <> 'deleted' GROUP BY seller_id, status;
