CREATE TYPE challenge_scope AS ENUM ('org', 'team');
CREATE TYPE challenge_kind AS ENUM (
    'steps', 'running', 'cycling', 'meditation', 'sleep', 'reading', 'quiz'
);
CREATE TYPE challenge_scoring AS ENUM ('total', 'team_average');
CREATE TYPE goal_type AS ENUM ('total', 'daily', 'shared');

-- The state is not stored: it follows from published_at, the dates and the clock.
CREATE TABLE challenges (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    scope challenge_scope NOT NULL,
    team_id uuid,
    title text NOT NULL,
    description text,
    prize text,
    kind challenge_kind NOT NULL,
    goal_type goal_type NOT NULL DEFAULT 'total',
    -- The score to reach: a member's total, a member's number of dates on target, or the sum of
    -- all totals, by goal_type.
    goal numeric NOT NULL CHECK (goal > 0),
    -- The value that puts a date on target.
    daily_target numeric CHECK (daily_target > 0),
    -- The most that one date counts for one member.
    daily_cap numeric CHECK (daily_cap > 0),
    scoring challenge_scoring NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    published_at timestamptz,
    created_by uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, team_id)
        REFERENCES teams (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, created_by)
        REFERENCES members (organization_id, id) ON DELETE SET NULL (created_by),
    CHECK ((scope = 'team') = (team_id IS NOT NULL)),
    CHECK ((goal_type = 'daily') = (daily_target IS NOT NULL)),
    CHECK (start_date <= end_date)
);

CREATE INDEX challenges_end_date ON challenges (end_date);
CREATE INDEX challenges_team ON challenges (organization_id, team_id);
CREATE INDEX challenges_created_by ON challenges (created_by);

-- A published challenge outlives its author. A draft, which only its author can see, does not.
CREATE FUNCTION delete_member_drafts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM public.challenges WHERE created_by = OLD.id AND published_at IS NULL;
    RETURN OLD;
END
$$;

CREATE TRIGGER delete_member_drafts BEFORE DELETE ON members
    FOR EACH ROW EXECUTE FUNCTION delete_member_drafts();

CREATE TABLE quiz_questions (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    question_index integer NOT NULL,
    text text NOT NULL,
    options text[] NOT NULL CHECK (cardinality(options) BETWEEN 2 AND 4),
    correct_index integer NOT NULL,
    UNIQUE (challenge_id, question_index),
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    CHECK (correct_index >= 0 AND correct_index < cardinality(options))
);

CREATE TABLE quiz_attempts (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    member_id uuid NOT NULL,
    answers integer[] NOT NULL,
    score integer NOT NULL,
    submitted_at timestamptz NOT NULL,
    UNIQUE (member_id, challenge_id),
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX quiz_attempts_challenge ON quiz_attempts (challenge_id);
