ALTER TABLE "payouts" ADD COLUMN "fee_jpy" bigint NOT NULL DEFAULT 0;--> statement-breakpoint
UPDATE "payouts" SET "fee_jpy" = fees.total FROM (
  SELECT payout_orders.payout_id, sum(orders.fee_jpy) AS total
  FROM payout_orders JOIN orders ON orders.id = payout_orders.order_id GROUP BY 1
) fees WHERE fees.payout_id = payouts.id;--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "fee_jpy" DROP DEFAULT;
