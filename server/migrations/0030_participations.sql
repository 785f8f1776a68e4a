CREATE TYPE entry_source AS ENUM ('manual', 'health_store', 'strava');

-- No index covers `total` or `active_dates`, and pages keep free space, so that the update made
-- by each entry is a heap-only one. Standings are ranked in the server's memory.
CREATE TABLE participations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    member_id uuid NOT NULL,
    -- The member's team when the challenge started or the member joined, whichever is later.
    team_id uuid NOT NULL,
    joined_at timestamptz NOT NULL,
    left_at timestamptz,
    -- The dates whose entries count, in order. The last span is unbounded until the member leaves.
    joined_spans daterange[] NOT NULL,
    -- Set while an HR admin has excluded the participation from the ranking.
    exclusion_reason text,
    -- Derived: the sum of the counted values or, under a daily goal, the number of dates on target.
    total numeric NOT NULL DEFAULT 0 CHECK (total >= 0),
    -- Derived: when `total` reached the goal. NULL below the goal and under a shared goal.
    goal_met_at timestamptz,
    -- Derived: the member's current team, or NULL after removal. It saves analytics a join.
    current_team_id uuid,
    -- Derived: the dates that have a row in participation_daily_totals.
    active_dates datemultirange NOT NULL DEFAULT '{}',
    UNIQUE (organization_id, id),
    UNIQUE (member_id, challenge_id),
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE INDEX participations_challenge ON participations (challenge_id);
CREATE INDEX participations_team ON participations (team_id);
CREATE INDEX participations_goal_met ON participations (challenge_id, goal_met_at DESC, id DESC)
    WHERE goal_met_at IS NOT NULL;
CREATE INDEX participations_excluded ON participations (challenge_id, id)
    WHERE exclusion_reason IS NOT NULL;

CREATE INDEX members_hidden ON members (organization_id, id) WHERE is_hidden;

-- A quiz attempt is a manual entry whose value is the score.
CREATE TABLE activity_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL,
    participation_id uuid NOT NULL,
    date date NOT NULL,
    value numeric NOT NULL CHECK (value >= 0),
    source entry_source NOT NULL,
    external_id text COLLATE "C",
    -- The time span of a synced workout.
    started_at timestamptz,
    ended_at timestamptz,
    -- The app's id for a manual entry, and when the member made it. The latest one wins.
    client_id uuid,
    recorded_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, participation_id)
        REFERENCES participations (organization_id, id) ON DELETE CASCADE,
    CHECK ((source = 'manual') = (external_id IS NULL)),
    CHECK ((source = 'manual') = (recorded_at IS NOT NULL))
);

-- Finds the entries of a date, and allows one manual entry among them.
CREATE UNIQUE INDEX activity_entries_date
    ON activity_entries (participation_id, date, source, coalesce(external_id, ''));
CREATE UNIQUE INDEX activity_entries_external_id
    ON activity_entries (participation_id, source, external_id) WHERE external_id IS NOT NULL;

-- Whether a participation counts in the standings, and so in the divisor of a team average. One
-- that has left with counted entries does: a total is never divided among fewer than earned it.
CREATE FUNCTION is_counted(participation participations) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (participation).exclusion_reason IS NULL
    AND ((participation).left_at IS NULL OR NOT isempty((participation).active_dates));
