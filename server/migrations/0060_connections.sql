CREATE TYPE connection_provider AS ENUM ('health_store', 'strava');
CREATE TYPE connection_status AS ENUM ('connected', 'denied', 'error', 'disconnected');

-- A provider without a row is disconnected. Strava's tokens are held only by the phone.
CREATE TABLE connections (
    organization_id uuid NOT NULL,
    member_id uuid NOT NULL,
    provider connection_provider NOT NULL,
    status connection_status NOT NULL,
    last_sync_at timestamptz,
    -- Identifies the member in Strava's deauthorization webhook.
    strava_athlete_id text CHECK (strava_athlete_id IS NULL OR provider = 'strava'),
    PRIMARY KEY (member_id, provider),
    FOREIGN KEY (organization_id, member_id) REFERENCES members (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE INDEX connections_strava_athlete ON connections (strava_athlete_id)
    WHERE strava_athlete_id IS NOT NULL;

-- The OAuth `state` of a member's authorization in progress.
CREATE TABLE strava_authorizations (
    organization_id uuid NOT NULL,
    member_id uuid PRIMARY KEY,
    state_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, member_id) REFERENCES members (organization_id, id) ON DELETE CASCADE
);
