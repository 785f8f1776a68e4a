-- One JSON object for each membership of the account $1.
SELECT jsonb_build_object(
    'organization', organizations.name,
    'team', teams.name,
    'alias', members.alias,
    'avatar', members.avatar,
    'role', members.role,
    'timeZone', members.time_zone,
    'joinedAt', members.joined_at,
    'endedAt', coalesce(members.access_ended_at, organizations.closed_at),
    'isBlocked', EXISTS (
        SELECT FROM member_blocks
        WHERE organization_id = members.organization_id
            AND (member_id = members.id OR account_id = members.account_id)
    ),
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
            'team', (SELECT name FROM teams WHERE id = participations.team_id),
            'joinedAt', participations.joined_at,
            'leftAt', participations.left_at,
            'joinedSpans', ARRAY(
                SELECT jsonb_build_object('from', lower(span), 'to', upper(span) - 1)
                FROM unnest(participations.joined_spans) AS span
            ),
            'total', participations.total,
            'goalMetAt', participations.goal_met_at,
            'finalRank', (SELECT rank FROM final_ranks WHERE participation_id = participations.id),
            'exclusionReason', participations.exclusion_reason,
            'entries', ARRAY(
                SELECT jsonb_strip_nulls(jsonb_build_object(
                    'date', date,
                    'value', value,
                    'source', source,
                    'externalId', external_id,
                    'startedAt', started_at,
                    'endedAt', ended_at,
                    'recordedAt', recorded_at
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
    ),
    'notifications', ARRAY(
        SELECT jsonb_build_object(
            'kind', kind,
            'challenge', (SELECT title FROM challenges WHERE id = challenge_id),
            'reaction', reaction,
            'isRead', is_read,
            'createdAt', created_at
        )
        FROM notifications WHERE member_id = members.id ORDER BY created_at, id
    ),
    'reminderEmails', ARRAY(
        SELECT jsonb_build_object('createdAt', created_at)
        FROM reminder_emails WHERE member_id = members.id ORDER BY created_at
    ),
    'contentReports', ARRAY(
        SELECT jsonb_build_object('targetId', target_id, 'createdAt', created_at)
        FROM content_reports WHERE reporter_id = members.id ORDER BY created_at
    ),
    'createdChallenges', ARRAY(
        SELECT jsonb_build_object(
            'title', title,
            'description', description,
            'prize', prize,
            'createdAt', created_at,
            'publishedAt', published_at
        )
        FROM challenges WHERE created_by = members.id ORDER BY created_at, id
    ),
    'createdReports', ARRAY(
        SELECT jsonb_build_object(
            'from', from_date, 'to', to_date, 'format', format, 'createdAt', created_at
        )
        FROM reports WHERE created_by = members.id ORDER BY created_at, id
    )
) AS "membership!"
FROM members
JOIN organizations ON organizations.id = members.organization_id
JOIN teams ON teams.id = members.team_id
WHERE members.account_id = $1
ORDER BY members.joined_at
