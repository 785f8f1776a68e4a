-- One JSON object for each membership of the account $1.
SELECT jsonb_build_object(
    'organization', organizations.name,
    'team', teams.name,
    'alias', members.alias,
    'avatar', members.avatar,
    'role', members.role,
    'timeZone', members.time_zone,
    'joinedAt', members.joined_at,
    'endedAt', members.access_ended_at,
    'consentedAt', members.consented_at,
    'settings', jsonb_build_object(
        'isHidden', members.is_hidden,
        'startReminderEnabled', members.start_reminder_enabled,
        'endReminderEnabled', members.end_reminder_enabled,
        'startEmailEnabled', members.start_email_enabled
    ),
    'connections', ARRAY(
        SELECT jsonb_build_object(
            'provider', provider,
            'status', status,
            'lastSyncAt', last_sync_at,
            'stravaAthleteId', strava_athlete_id
        )
        FROM connections WHERE member_id = members.id ORDER BY provider
    ),
    'participations', ARRAY(
        SELECT jsonb_build_object(
            'challenge', challenges.title,
            'kind', challenges.kind,
            'startDate', challenges.start_date,
            'endDate', challenges.end_date,
            'joinedAt', participations.joined_at,
            'leftAt', participations.left_at,
            'total', participations.total,
            'exclusionReason', participations.exclusion_reason,
            'entries', ARRAY(
                SELECT jsonb_strip_nulls(jsonb_build_object(
                    'date', date,
                    'value', value,
                    'source', source,
                    'externalId', external_id,
                    'startedAt', started_at,
                    'endedAt', ended_at
                ))
                FROM activity_entries WHERE participation_id = participations.id
                ORDER BY date, source, external_id
            ),
            'quizAttempt', (
                SELECT jsonb_build_object('answers', answers, 'score', score, 'submittedAt', submitted_at)
                FROM quiz_attempts WHERE member_id = members.id AND challenge_id = challenges.id
            ),
            'prize', (
                SELECT jsonb_build_object('rank', rank, 'awardedAt', awarded_at, 'redeemedAt', redeemed_at)
                FROM prizes WHERE participation_id = participations.id
            )
        )
        FROM participations JOIN challenges ON challenges.id = participations.challenge_id
        WHERE participations.member_id = members.id
        ORDER BY challenges.start_date, challenges.id
    ),
    'cheers', ARRAY(
        SELECT jsonb_build_object(
            'direction', CASE WHEN sender_id = members.id THEN 'sent' ELSE 'received' END,
            'reaction', reaction,
            'createdAt', created_at
        )
        FROM cheers WHERE members.id IN (sender_id, recipient_id) ORDER BY created_at
    ),
    'announcements', ARRAY(
        SELECT jsonb_build_object('text', text, 'publishAt', publish_at)
        FROM announcements WHERE author_id = members.id ORDER BY publish_at
    )
) AS "membership!"
FROM members
JOIN organizations ON organizations.id = members.organization_id
JOIN teams ON teams.id = members.team_id
WHERE members.account_id = $1
ORDER BY members.joined_at
