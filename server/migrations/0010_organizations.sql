CREATE TYPE member_role AS ENUM ('employee', 'leader', 'hr');

CREATE TYPE avatar AS ENUM (
    'fox', 'panda', 'owl', 'otter', 'penguin', 'koala', 'lion', 'frog',
    'tiger', 'rabbit', 'bear', 'cat', 'dog', 'hedgehog', 'turtle', 'dolphin'
);

CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    time_zone text NOT NULL,
    headcount integer CHECK (headcount > 0),
    trial_ends_at timestamptz NOT NULL,
    subscription_ends_at timestamptz,
    subscription_requested_at timestamptz,
    is_checklist_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

-- A deleted team keeps its row, so that past standings keep its name.
CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    -- `name` after case folding and Unicode normalization.
    name_key text COLLATE "C" NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    UNIQUE (organization_id, id)
);

CREATE UNIQUE INDEX teams_name_key ON teams (organization_id, name_key) WHERE deleted_at IS NULL;

-- A membership ends in two steps. `access_ended_at` is when the account lost access.
-- `removed_at` is when others saw the member go: `alias` then becomes 'Former member'.
-- The two differ only for a removal by e-mail address, which waits for `removal_due_at`.
CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES auth.accounts ON DELETE CASCADE,
    team_id uuid NOT NULL,
    alias text NOT NULL,
    -- `alias` after case folding and Unicode normalization.
    alias_key text COLLATE "C" NOT NULL,
    avatar avatar NOT NULL,
    role member_role NOT NULL,
    time_zone text NOT NULL,
    -- True hides the member from other members' individual leaderboards, feeds and reports.
    is_hidden boolean NOT NULL DEFAULT false,
    consented_at timestamptz,
    push_token text,
    start_reminder_enabled boolean NOT NULL DEFAULT true,
    end_reminder_enabled boolean NOT NULL DEFAULT true,
    start_email_enabled boolean NOT NULL DEFAULT true,
    joined_at timestamptz NOT NULL,
    access_ended_at timestamptz,
    removal_due_at timestamptz,
    removed_at timestamptz,
    UNIQUE (organization_id, id),
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE,
    CHECK (access_ended_at IS NOT NULL OR (removed_at IS NULL AND removal_due_at IS NULL))
);

CREATE UNIQUE INDEX members_current_account ON members (account_id) WHERE access_ended_at IS NULL;
CREATE UNIQUE INDEX members_alias_key ON members (organization_id, alias_key) WHERE removed_at IS NULL;
CREATE INDEX members_account ON members (account_id);
CREATE INDEX members_team ON members (organization_id, team_id, removed_at);
CREATE INDEX members_role ON members (organization_id, role) WHERE role <> 'employee';
CREATE INDEX members_time_zone ON members (organization_id, time_zone, id);
CREATE INDEX members_removal_due ON members (removal_due_at) WHERE removal_due_at IS NOT NULL;

-- One sending of e-mailed invitations. Its addresses are not stored.
CREATE TABLE invitation_batches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    invitation_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz,
    UNIQUE (organization_id, id)
);

CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    code text NOT NULL UNIQUE,
    -- The team that the join form preselects.
    team_id uuid,
    -- Set for e-mailed invitations, whose `uses` would tell HR who accepted and is never shown.
    batch_id uuid,
    expires_at timestamptz NOT NULL,
    max_uses integer NOT NULL CHECK (max_uses > 0),
    uses integer NOT NULL DEFAULT 0 CHECK (uses BETWEEN 0 AND max_uses),
    created_at timestamptz NOT NULL,
    revoked_at timestamptz,
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, batch_id)
        REFERENCES invitation_batches (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX invites_listed ON invites (organization_id, created_at DESC, id DESC)
    WHERE batch_id IS NULL;
CREATE INDEX invites_team ON invites (organization_id, team_id);
CREATE INDEX invites_batch ON invites (batch_id) WHERE batch_id IS NOT NULL;

-- A block stops a removed person from rejoining. A removal by alias stores `member_id` and
-- `alias`. A removal by e-mail address stores `address_hash`, and `account_id` if a member had the
-- address. That row outlives the account, or HR would learn that the address was a member's.
-- Deleting the account replaces a block by alias with one that has only `address_hash`.
CREATE TABLE member_blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    member_id uuid,
    alias text,
    address_hash bytea,
    account_id uuid REFERENCES auth.accounts ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, member_id),
    UNIQUE (organization_id, address_hash),
    FOREIGN KEY (organization_id, member_id) REFERENCES members (organization_id, id) ON DELETE CASCADE,
    CHECK ((member_id IS NULL) = (alias IS NULL)),
    CHECK ((alias IS NULL) <> (address_hash IS NULL))
);

CREATE INDEX member_blocks_account ON member_blocks (account_id);
