-- Only the `auth` module reads this schema, so that no query can pair an address with an alias.
CREATE SCHEMA auth;

CREATE TABLE auth.accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL CONSTRAINT accounts_email_key UNIQUE,
    password_hash text,
    created_at timestamptz NOT NULL
);

CREATE TABLE auth.sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES auth.accounts ON DELETE CASCADE,
    -- Set when the session starts from an e-mailed secret; permits a password reset.
    email_verified_at timestamptz,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth.sessions (account_id);
CREATE INDEX ON auth.sessions (expires_at);

CREATE TABLE auth.refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES auth.sessions ON DELETE CASCADE,
    -- The token that was exchanged for this one.
    parent_hash bytea,
    -- Set on the first use of a successor.
    superseded_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON auth.refresh_tokens (session_id);

CREATE TYPE auth.secret_purpose AS ENUM ('signIn', 'changeEmail', 'deleteAccount');

-- A single-use secret that was e-mailed as a link token and a six-digit code.
CREATE TABLE auth.email_secrets (
    token_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    email text NOT NULL,
    purpose auth.secret_purpose NOT NULL,
    -- The account that requested the secret; null for sign-in, which may create the account.
    account_id uuid REFERENCES auth.accounts ON DELETE CASCADE,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth.email_secrets (email);
CREATE INDEX ON auth.email_secrets (account_id);
