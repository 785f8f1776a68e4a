CREATE TYPE content_kind AS ENUM ('alias', 'team', 'challenge', 'quiz_question', 'announcement');

-- One member's open report of an alias or a text. Resolving a report deletes it.
CREATE TABLE content_reports (
    organization_id uuid NOT NULL,
    -- Stored only to count each member once. No response names the reporter.
    reporter_id uuid NOT NULL,
    -- The id of a row of reportable_content.
    target_id uuid NOT NULL,
    -- Equals target_id for an alias, so that deleting the member deletes the report.
    reported_member_id uuid,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (organization_id, target_id, reporter_id),
    FOREIGN KEY (organization_id, reporter_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, reported_member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX content_reports_reporter ON content_reports (reporter_id);
CREATE INDEX content_reports_reported_member ON content_reports (reported_member_id);

-- Every text that a member can report. A report whose row is no longer here is not shown.
CREATE VIEW reportable_content (organization_id, kind, id, challenge_id, text) AS
SELECT organization_id, 'alias'::content_kind, id, NULL::uuid, alias
FROM members WHERE removed_at IS NULL
UNION ALL
SELECT organization_id, 'team'::content_kind, id, NULL::uuid, name
FROM teams
UNION ALL
SELECT organization_id, 'challenge'::content_kind, id, id,
    concat_ws(E'\n', title, description, prize)
FROM challenges
UNION ALL
SELECT organization_id, 'quiz_question'::content_kind, id, challenge_id,
    array_to_string(text || options, E'\n')
FROM quiz_questions
UNION ALL
SELECT organization_id, 'announcement'::content_kind, id, challenge_id, text
FROM announcements;
