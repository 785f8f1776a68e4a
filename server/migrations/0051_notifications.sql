CREATE TYPE notification_kind AS ENUM (
    'starts_tomorrow', 'three_days_left', 'cheer', 'prize_won', 'results_final', 'alias_reset'
);

-- A member's inbox. A reminder's row has the reminder's stable id, so it is written once.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    member_id uuid NOT NULL,
    kind notification_kind NOT NULL,
    challenge_id uuid,
    sender_id uuid,
    reaction cheer_reaction,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, sender_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE,
    CHECK ((kind = 'cheer') = (sender_id IS NOT NULL)),
    CHECK ((kind = 'cheer') = (reaction IS NOT NULL))
);

CREATE INDEX notifications_member ON notifications (member_id, created_at DESC, id DESC);
CREATE INDEX notifications_challenge ON notifications (challenge_id);
CREATE INDEX notifications_sender ON notifications (sender_id) WHERE sender_id IS NOT NULL;

-- The reminders that went by e-mail, so that each is sent once.
CREATE TABLE reminder_emails (
    reminder_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    member_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE
);

CREATE INDEX reminder_emails_member ON reminder_emails (member_id);

-- The time zones whose members have all had a challenge's reminder, which the job then skips.
CREATE TABLE reminder_dispatches (
    organization_id uuid NOT NULL,
    challenge_id uuid NOT NULL,
    kind notification_kind NOT NULL,
    date date NOT NULL,
    time_zone text NOT NULL,
    PRIMARY KEY (challenge_id, kind, date, time_zone),
    FOREIGN KEY (organization_id, challenge_id)
        REFERENCES challenges (organization_id, id) ON DELETE CASCADE
);

-- Addresses that declined invitations, from any organization.
CREATE TABLE unsubscribed_addresses (
    address_hash text PRIMARY KEY
);
