-- Everything here is derived from activity_entries. Only the `totals` module writes it, and
-- `recompute-totals` rebuilds it.

CREATE FUNCTION to_datemultirange(dates date[]) RETURNS datemultirange
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
    RETURN (SELECT coalesce(range_agg(daterange(date, date + 1)), '{}') FROM unnest(dates) AS date);
END
$$;

-- What a date with the counted `value` adds to participations.total.
CREATE FUNCTION get_date_score(challenge challenges, value numeric) RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce((value >= (challenge).daily_target)::integer, value);

-- A shared goal belongs to the whole challenge, so no participation meets it alone.
CREATE FUNCTION is_personal_goal_met(challenge challenges, total numeric) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (challenge).goal_type <> 'shared' AND total >= (challenge).goal;

CREATE FUNCTION is_shared_goal_met(challenge challenges) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN (challenge).goal_type = 'shared' AND (challenge).goal <= (
    SELECT coalesce(sum(total), 0) FROM participations
    WHERE challenge_id = (challenge).id AND exclusion_reason IS NULL
);

-- The dates on which the member was active in any challenge.
ALTER TABLE members
    ADD COLUMN active_dates datemultirange NOT NULL DEFAULT '{}',
    SET (fillfactor = 85);

-- One row for each active date: one with a counted value above 0, or with a quiz attempt.
CREATE TABLE participation_daily_totals (
    organization_id uuid NOT NULL,
    participation_id uuid NOT NULL,
    date date NOT NULL,
    -- The counted value, after the challenge's daily cap.
    value numeric NOT NULL,
    PRIMARY KEY (participation_id, date),
    FOREIGN KEY (organization_id, participation_id)
        REFERENCES participations (organization_id, id) ON DELETE CASCADE
);

-- One challenge's activity, by the team of the participation. An excluded participation adds to
-- `active_members` only.
CREATE TABLE daily_aggregates (
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    team_id uuid NOT NULL,
    date date NOT NULL,
    active_members integer NOT NULL,
    sum_value numeric NOT NULL,
    -- The date's share of participations.total.
    sum_score numeric NOT NULL,
    PRIMARY KEY (challenge_id, team_id, date),
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE INDEX daily_aggregates_team ON daily_aggregates (team_id);

-- Distinct active members across challenges, by current membership.
CREATE TABLE team_daily_activity (
    organization_id uuid NOT NULL,
    team_id uuid NOT NULL,
    date date NOT NULL,
    active_members integer NOT NULL,
    PRIMARY KEY (team_id, date),
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE INDEX team_daily_activity_date ON team_daily_activity (organization_id, date);

-- Values across challenges, by current membership. Each member adds the largest counted value of
-- the kind and date, so that one walk in two challenges counts once.
CREATE TABLE team_daily_totals (
    organization_id uuid NOT NULL,
    team_id uuid NOT NULL,
    date date NOT NULL,
    kind challenge_kind NOT NULL,
    sum_value numeric NOT NULL,
    PRIMARY KEY (team_id, date, kind),
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE INDEX team_daily_totals_date ON team_daily_totals (organization_id, date);
