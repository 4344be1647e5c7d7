CREATE TABLE "retired_hidden_spots" (
	"spot_id" uuid PRIMARY KEY NOT NULL,
	"hidden_reason" "hidden_reason" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "retired_hidden_spots" ADD CONSTRAINT "retired_hidden_spots_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;