-- One row for each challenge whose winners are recorded, so that this happens once.
CREATE TABLE challenge_results (
    challenge_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE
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

CREATE INDEX prizes_challenge ON prizes (challenge_id, rank, awarded_at, participation_id);
