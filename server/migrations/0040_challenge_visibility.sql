-- The challenges that a member can list and open: the member's own drafts, and the published
-- challenges of the organization, of the member's team, or with the member as a participant.
CREATE FUNCTION list_visible_challenges(organization_id uuid, member_id uuid, team_id uuid)
RETURNS SETOF challenges LANGUAGE sql STABLE AS $$
    SELECT *
    FROM challenges
    WHERE challenges.organization_id = $1
        AND (published_at IS NOT NULL OR created_by = $2)
        AND (
            challenges.team_id IS NULL
            OR challenges.team_id = $3
            OR (created_by = $2 AND published_at IS NULL)
            OR id = ANY (ARRAY(
                SELECT challenge_id FROM participations WHERE participations.member_id = $2
            ))
        )
$$;
