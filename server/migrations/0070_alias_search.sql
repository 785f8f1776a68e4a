CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Finds the aliases that contain a text of three or more characters. Aliases rarely change, so a
-- list of pending entries, which every search would read, is of no use.
CREATE INDEX members_alias_trigrams ON members USING gin (alias_key gin_trgm_ops)
    WITH (fastupdate = off) WHERE removed_at IS NULL;
