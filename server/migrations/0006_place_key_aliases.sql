DROP INDEX "place_keys_by_key";--> statement-breakpoint
ALTER TABLE "place_keys" ADD COLUMN "is_alias" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "place_keys_by_key" ON "place_keys" USING btree ("key" text_pattern_ops,"place_id","weight","is_alias");