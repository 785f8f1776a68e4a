CREATE TYPE report_metric AS ENUM ('participation_rate', 'active_members', 'totals', 'top_members');
CREATE TYPE report_grouping AS ENUM ('team', 'challenge', 'week');
CREATE TYPE report_format AS ENUM ('csv', 'pdf');

-- A row exists for as long as its file can: it is inserted before the file is stored, and deleted
-- after the file. So it outlives its organization until the clean-up job runs.
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    organization_id uuid REFERENCES organizations ON DELETE SET NULL,
    created_by uuid,
    metrics report_metric[] NOT NULL,
    from_date date NOT NULL,
    to_date date NOT NULL,
    group_by report_grouping NOT NULL,
    format report_format NOT NULL,
    byte_count bigint NOT NULL,
    is_stored boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (created_by) REFERENCES members ON DELETE SET NULL
);

CREATE INDEX reports_organization ON reports (organization_id, created_at DESC, id DESC);
CREATE INDEX reports_created_by ON reports (created_by);
