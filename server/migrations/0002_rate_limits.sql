-- One fixed window per limit and key. Keys are hashed because they include e-mail addresses.
CREATE TABLE rate_limit_windows (
    limit_name text NOT NULL,
    key_hash bytea NOT NULL,
    used_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (limit_name, key_hash)
);
