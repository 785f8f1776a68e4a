//! These queries test `removed_at`, never `access_ended_at`: a member who was removed by e-mail
//! address must look like any other until the removal is due.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::{Member, MemberFilter};
use crate::auth::Role;
use crate::members::Avatar;
use crate::organizations::build_name_key;

/// Up to this many matches of a search, sorting them beats reading all aliases in order.
const MAX_SORTED_MATCH_COUNT: i64 = 2_000;

/// Lists the matching members whose alias key follows `after_key`, each with its own key.
/// `match_count` is the result of [`count_matching_members`].
pub async fn list_members(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    filter: &MemberFilter,
    match_count: i64,
    after_key: &str,
    limit: i64,
) -> sqlx::Result<Vec<(String, Member)>> {
    // The planner takes matches to be spread evenly, so it would read the index on `alias_key` in
    // order, however far the first match is. No index gives the order of `alias_key || ''`.
    let has_few_matches = filter.search.is_some() && match_count <= MAX_SORTED_MATCH_COUNT;
    sqlx::query!(
        r#"SELECT id, organization_id AS org_id, alias, avatar AS "avatar: Avatar",
                  role AS "role: Role", team_id, joined_at, alias_key,
                  (SELECT name FROM teams WHERE teams.id = team_id) AS "team_name!"
           FROM members
           WHERE organization_id = $1 AND removed_at IS NULL
             AND ($2::text IS NULL OR alias_key LIKE $2)
             AND ($3::uuid IS NULL OR team_id = $3)
             AND ($4::member_role IS NULL OR role = $4)
             AND alias_key > $5
           ORDER BY CASE WHEN $7 THEN alias_key || '' ELSE alias_key END
           LIMIT $6"#,
        organization_id,
        filter.search.as_deref().map(build_search_pattern),
        filter.team_id,
        filter.role as Option<Role>,
        after_key,
        limit,
        has_few_matches,
    )
    .map(|row| {
        let member = Member {
            id: row.id,
            org_id: row.org_id,
            alias: row.alias,
            avatar: row.avatar,
            role: row.role,
            team_id: row.team_id,
            team_name: row.team_name,
            joined_at: row.joined_at,
        };
        (row.alias_key, member)
    })
    .fetch_all(executor)
    .await
}

pub async fn count_matching_members(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    filter: &MemberFilter,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM members
           WHERE organization_id = $1 AND removed_at IS NULL
             AND ($2::text IS NULL OR alias_key LIKE $2)
             AND ($3::uuid IS NULL OR team_id = $3)
             AND ($4::member_role IS NULL OR role = $4)"#,
        organization_id,
        filter.search.as_deref().map(build_search_pattern),
        filter.team_id,
        filter.role as Option<Role>,
    )
    .fetch_one(executor)
    .await
}

/// The `LIKE` pattern of the alias keys that contain `search`.
fn build_search_pattern(search: &str) -> String {
    let escaped = build_name_key(search)
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped}%")
}

pub async fn find_member(
    executor: impl PgExecutor<'_>,
    organization_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<Option<Member>> {
    sqlx::query_as!(
        Member,
        r#"SELECT members.id, members.organization_id AS org_id, alias, avatar AS "avatar: Avatar",
                  role AS "role: Role", team_id, teams.name AS team_name, joined_at
           FROM members JOIN teams ON teams.id = members.team_id
           WHERE members.organization_id = $1 AND members.id = $2 AND removed_at IS NULL"#,
        organization_id,
        member_id,
    )
    .fetch_optional(executor)
    .await
}
