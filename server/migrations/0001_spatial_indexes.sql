-- PostgreSQL raises an error on floating-point underflow, as for the square of 1e-200 degrees.
CREATE FUNCTION radians_or_zero(degrees float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN abs(degrees) < 1e-50 THEN 0 ELSE radians(degrees) END
$$;
--> statement-breakpoint
-- Great-circle distance in metres by the haversine formula, as the contract's getDistanceM.
CREATE FUNCTION distance_m(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT 2 * 6371008.8::float8 * asin(sqrt(least(1,
    sin(radians_or_zero(lat2 - lat1) / 2) ^ 2
    + cos(radians_or_zero(lat1)) * cos(radians_or_zero(lat2))
      * sin(radians_or_zero(lng2 - lng1) / 2) ^ 2
  )))
$$;
--> statement-breakpoint
-- The boxes around a circle: two across the antimeridian, and every longitude at a pole.
CREATE FUNCTION circle_boxes(lat float8, lng float8, radius_m float8) RETURNS box[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  -- The extra millimetre keeps rounding from excluding a point on the circle.
  angle float8 := (radius_m + 0.001) / 6371008.8;
  south float8 := lat - degrees(angle);
  north float8 := lat + degrees(angle);
  half_width float8;
  west float8;
  east float8;
BEGIN
  IF south <= -90 OR north >= 90 THEN
    RETURN ARRAY[box(point(-180, greatest(south, -90)), point(180, least(north, 90)))];
  END IF;
  half_width := degrees(asin(least(1, sin(angle) / cos(radians_or_zero(lat)))));
  west := lng - half_width;
  east := lng + half_width;
  IF west >= -180 AND east <= 180 THEN
    RETURN ARRAY[box(point(west, south), point(east, north))];
  END IF;
  IF west < -180 THEN west := west + 360; ELSE east := east - 360; END IF;
  RETURN ARRAY[
    box(point(west, south), point(180, north)),
    box(point(-180, south), point(east, north))
  ];
END
$$;
--> statement-breakpoint
-- `type_key >= 0` is always true. It reserves the index for the lane scan: with stale statistics,
-- the planner would otherwise read all of it for any query on active spots.
CREATE INDEX spots_by_type_lane ON spots
  USING gist (point(lng + 512 * tier, lat + 256 * type_key))
  INCLUDE (id, lng, lat, rank, tier, type_key, attribute_key, near_bits)
  WHERE status = 'active' AND type_key >= 0;
--> statement-breakpoint
CREATE INDEX spots_by_attribute_lane ON spots
  USING gist (point(lng + 512 * tier, lat + 256 * attribute_key))
  INCLUDE (id, lng, lat, rank, tier, type_key, attribute_key, near_bits)
  WHERE status = 'active' AND attribute_key > 0;
--> statement-breakpoint
CREATE INDEX spots_by_near_lane ON spots
  USING gist (point(lng + 512 * tier, lat + 256 * (8 * near_bits + type_key)))
  INCLUDE (id, lng, lat, rank, tier, type_key, attribute_key, near_bits)
  WHERE status = 'active' AND near_bits > 0;
--> statement-breakpoint
CREATE INDEX spots_amenities ON spots
  USING gist (point(lng, lat + 256 * type_key))
  INCLUDE (id, lng, lat, type_key)
  WHERE status = 'active' AND type IN ('toilet', 'fountain', 'bin');
