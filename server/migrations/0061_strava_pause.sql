-- After Strava refuses a call for its rate limit, no server lists activities or refreshes tokens
-- until `ends_at`. The table has at most one row.
CREATE TABLE strava_pause (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    ends_at timestamptz NOT NULL
);
