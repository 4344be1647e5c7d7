-- Rows for every table of the first migration. Later migrations must carry them forward.
INSERT INTO users (id, email, display_name, role) VALUES
  ('10000000-0000-4000-8000-000000000001', 'owner@example.com', 'Zoë', 'user'),
  ('10000000-0000-4000-8000-000000000002', 'moderator@example.com', 'Moderator', 'moderator');

INSERT INTO spots (id, owner_id, type, name, lat, lng, calm, status, hidden_reason, open_report_count, flagged_at) VALUES
  ('20000000-0000-4000-8000-000000000001', '10000000-0000-4000-8000-000000000001',
    'bench', 'Bank am See 🧺', 48.15, 11.59, true, 'active', NULL, 1, now()),
  ('20000000-0000-4000-8000-000000000002', '10000000-0000-4000-8000-000000000001',
    'table', 'Hidden table', 48.16, 11.6, false, 'hidden', 'moderator', 0, now()),
  ('20000000-0000-4000-8000-000000000003', NULL,
    'bin', NULL, NULL, NULL, false, 'deleted', NULL, 0, NULL);

INSERT INTO photos (spot_id, owner_id, storage_key, width, height, position)
  SELECT id, owner_id, 'abcdef', 1600, 1200, 0 FROM spots WHERE status = 'active';

INSERT INTO favourites (user_id, spot_id) SELECT users.id, spots.id FROM users, spots;

INSERT INTO reports (spot_id, reporter_id, reason, comment) VALUES
  ('20000000-0000-4000-8000-000000000001', '10000000-0000-4000-8000-000000000002', 'other', 'Wet paint');

INSERT INTO blocks (user_id, blocked_user_id) VALUES
  ('10000000-0000-4000-8000-000000000001', '10000000-0000-4000-8000-000000000002');

INSERT INTO moderation_actions (action, moderator_id, target_spot_id) VALUES
  ('hide', '10000000-0000-4000-8000-000000000002', '20000000-0000-4000-8000-000000000002');

INSERT INTO sessions (token_hash, user_id, method) SELECT md5(email), id, 'code' FROM users;

INSERT INTO one_time_codes (address_hash, code_hash, expires_at)
  VALUES ('address', 'code', now() + interval '10 minutes');

INSERT INTO rate_limits (key, points, expire)
  VALUES ('writesPerUser:subject', 3, extract(epoch FROM now() + interval '1 hour') * 1000);
