-- One row for each "plan ends soon" mail, so that it is sent once for a given end.
CREATE TABLE plan_notices (
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    plan_ends_at timestamptz NOT NULL,
    lead_days integer NOT NULL,
    PRIMARY KEY (organization_id, plan_ends_at, lead_days)
);
