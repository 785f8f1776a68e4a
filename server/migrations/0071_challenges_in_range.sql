-- The challenges that analytics and reports cover: the published ones that overlap `dates`.
CREATE FUNCTION list_challenges_in_range(organization_id uuid, dates daterange)
RETURNS SETOF challenges LANGUAGE sql STABLE AS $$
    SELECT *
    FROM challenges
    WHERE challenges.organization_id = $1
        AND published_at IS NOT NULL
        AND daterange(start_date, end_date, '[]') && $2
$$;
