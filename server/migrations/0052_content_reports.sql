CREATE TYPE content_kind AS ENUM ('alias', 'team', 'challenge', 'quiz_question', 'announcement');

-- One member's open report of an alias or a text. Resolving a report deletes it.
CREATE TABLE content_reports (
    organization_id uuid NOT NULL,
    -- Stored only to count each member once. No response names the reporter.
    reporter_id uuid NOT NULL,
    kind content_kind NOT NULL,
    -- The row that holds the text, in the table of `kind`.
    target_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (organization_id, target_id, reporter_id),
    FOREIGN KEY (organization_id, reporter_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX content_reports_reporter ON content_reports (reporter_id);
