CREATE TABLE "orphaned_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE FUNCTION record_orphaned_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO orphaned_files (storage_key) SELECT storage_key FROM deleted_photos;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- Runs in the deleting transaction, so the sweep finds the files even if the server dies at commit.
CREATE TRIGGER photos_record_orphaned_files AFTER DELETE ON photos
  REFERENCING OLD TABLE AS deleted_photos
  FOR EACH STATEMENT EXECUTE FUNCTION record_orphaned_files();
