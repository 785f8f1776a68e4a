-- The other items of a feed are not stored. They are derived from the totals, so they follow
-- corrections.
CREATE TABLE announcements (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    -- The team that a leader addresses. NULL addresses everyone who can open the challenge.
    team_id uuid,
    author_id uuid,
    author_role member_role NOT NULL,
    text text NOT NULL,
    publish_at timestamptz NOT NULL,
    -- True until the event stream has been told that a scheduled announcement is due.
    is_event_pending boolean NOT NULL DEFAULT false,
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, team_id) REFERENCES teams (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, author_id)
        REFERENCES members (organization_id, id) ON DELETE SET NULL (author_id)
);

CREATE INDEX announcements_challenge ON announcements (challenge_id, publish_at DESC, id DESC);
CREATE INDEX announcements_team ON announcements (team_id) WHERE team_id IS NOT NULL;
CREATE INDEX announcements_author ON announcements (author_id);
CREATE INDEX announcements_event_pending ON announcements (publish_at) WHERE is_event_pending;

CREATE TYPE cheer_reaction AS ENUM ('clap', 'fire', 'muscle', 'heart', 'party');

-- A cheer for a teammate has no feed item. One for a team's event or an announcement has no
-- recipient.
CREATE TABLE cheers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    recipient_id uuid,
    feed_item_id uuid,
    reaction cheer_reaction NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (feed_item_id, sender_id),
    FOREIGN KEY (organization_id, sender_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, recipient_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    CHECK (recipient_id IS NOT NULL OR feed_item_id IS NOT NULL)
);

CREATE INDEX cheers_sender ON cheers (sender_id);
CREATE INDEX cheers_recipient ON cheers (recipient_id) WHERE recipient_id IS NOT NULL;
