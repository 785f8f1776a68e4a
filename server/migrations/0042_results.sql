-- One row for each challenge whose winners are recorded, so that this happens once.
CREATE TABLE challenge_results (
    challenge_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    is_shared_goal_met boolean NOT NULL,
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE
);

-- The rank that the leaderboard showed each counted participant when the standings became final.
CREATE TABLE final_ranks (
    participation_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    rank integer NOT NULL,
    FOREIGN KEY (organization_id, participation_id)
        REFERENCES participations (organization_id, id) ON DELETE CASCADE
);

CREATE TABLE prizes (
    participation_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    -- The final rank that won the prize. NULL for a prize won in a draw.
    rank integer,
    claim_code text NOT NULL,
    awarded_at timestamptz NOT NULL,
    redeemed_at timestamptz,
    UNIQUE (organization_id, claim_code),
    FOREIGN KEY (organization_id, participation_id)
        REFERENCES participations (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX prizes_challenge ON prizes (challenge_id, rank, awarded_at DESC, participation_id);

-- How each participation in a challenge with results turned out. Everyone who added to a shared
-- goal that was met has met it. The planner omits both left joins from a query that does not read
-- is_draw_candidate.
CREATE VIEW participation_outcomes AS
SELECT challenge_id, member_id, is_active, is_goal_met,
    is_goal_met AND is_current_member AND NOT has_prize AS is_draw_candidate
FROM (
    SELECT participations.challenge_id, member_id,
        NOT isempty(participations.active_dates) AS is_active,
        exclusion_reason IS NULL
            AND (goal_met_at IS NOT NULL OR (is_shared_goal_met AND total > 0)) AS is_goal_met,
        removed_at IS NULL AS is_current_member,
        prizes.participation_id IS NOT NULL AS has_prize
    FROM participations
    JOIN challenge_results USING (challenge_id)
    LEFT JOIN members ON members.id = member_id
    LEFT JOIN prizes ON prizes.participation_id = participations.id
) AS outcomes;
