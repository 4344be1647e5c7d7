-- Deferrable, so that it is checked after the statement that shifts positions, not after each row.
ALTER TABLE photos ADD CONSTRAINT photos_position_unique UNIQUE (spot_id, position) DEFERRABLE;
--> statement-breakpoint
-- The contract's IMPORT_ACCOUNT_ID.
INSERT INTO users (id, display_name) VALUES ('00000000-0000-4000-8000-000000000001', 'OpenStreetMap');
