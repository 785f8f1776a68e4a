-- When HR deleted the organization. From then on none of its members has access, whatever their
-- `access_ended_at`, and a job erases its rows.
ALTER TABLE organizations ADD COLUMN closed_at timestamptz;
