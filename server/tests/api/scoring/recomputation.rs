//! Two checks of the stored totals: against the entries by SQL that shares no code with the server,
//! and against what `recompute-totals` builds.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde_json::{Value, json};
use tallywell_server::totals::recompute_totals;
use uuid::Uuid;

use super::fixture::Fixture;
use crate::support::TestApp;

/// A participation's date with a counted value above 0.
#[derive(Debug, sqlx::FromRow)]
pub struct CountedDay {
    pub participation_id: Uuid,
    pub challenge_id: Uuid,
    pub member_id: Uuid,
    pub participation_team_id: Uuid,
    /// `None` for a removed member.
    pub current_team_id: Option<Uuid>,
    pub is_excluded: bool,
    pub kind: String,
    pub date: NaiveDate,
    pub value: Decimal,
    pub score: Decimal,
}

/// Derives every counted day from the entries. It takes workouts to be the same only when they
/// start together, which is the only overlap that these tests create.
pub async fn list_counted_days(app: &TestApp) -> Vec<CountedDay> {
    sqlx::query_as(
        "WITH distinct_entries AS (
             SELECT DISTINCT ON (p.id, source = 'manual', coalesce(started_at::text, date::text))
                    participation_id, date, value
             FROM activity_entries e
             JOIN participations p ON p.id = e.participation_id
             JOIN challenges c ON c.id = p.challenge_id
             WHERE date BETWEEN c.start_date AND c.end_date AND date <@ ANY (p.joined_spans)
             ORDER BY p.id, source = 'manual', coalesce(started_at::text, date::text),
                      value DESC, e.id
         ), days AS (
             SELECT p.id AS participation_id, p.challenge_id, p.member_id, c.kind::text, e.date,
                    p.team_id AS participation_team_id, c.daily_target,
                    p.exclusion_reason IS NOT NULL AS is_excluded,
                    CASE WHEN m.removed_at IS NULL THEN m.team_id END AS current_team_id,
                    least(
                        CASE WHEN c.kind IN ('steps', 'sleep') THEN max(value) ELSE sum(value) END,
                        c.daily_cap
                    ) AS value
             FROM distinct_entries e
             JOIN participations p ON p.id = e.participation_id
             JOIN challenges c ON c.id = p.challenge_id
             JOIN members m ON m.id = p.member_id
             GROUP BY p.id, c.id, m.id, e.date
         )
         SELECT *, CASE WHEN daily_target IS NULL THEN value
                        WHEN value >= daily_target THEN 1 ELSE 0 END AS score
         FROM days
         WHERE value > 0",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap()
}

/// Every derived row, as sorted text.
async fn dump_totals(app: &TestApp) -> Vec<String> {
    let rows: Vec<Value> = sqlx::query_scalar(
        "SELECT jsonb_build_array(id, total::float8, goal_met_at, current_team_id, active_dates)
         FROM participations
         UNION ALL SELECT jsonb_build_array(id, active_dates) FROM members
         UNION ALL SELECT to_jsonb(t) FROM participation_daily_totals t
         UNION ALL SELECT to_jsonb(t) FROM daily_aggregates t
         UNION ALL SELECT to_jsonb(t) FROM team_daily_activity t
         UNION ALL SELECT to_jsonb(t) FROM team_daily_totals t",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();
    // PostgreSQL keeps a numeric's trailing zeros, so equal values can be written `5` and `5.0`.
    let mut rows: Vec<_> = rows
        .iter()
        .map(|row| row.to_string().replace(".0,", ",").replace(".0}", "}"))
        .collect();
    rows.sort();
    rows
}

pub async fn assert_totals_are_exact(app: &TestApp) {
    let days = list_counted_days(app).await;
    let totals: Vec<(Uuid, Decimal)> = sqlx::query_as("SELECT id, total FROM participations")
        .fetch_all(&app.pool)
        .await
        .unwrap();
    for (id, total) in totals {
        let own_days = days.iter().filter(|day| day.participation_id == id);
        assert_eq!(
            total,
            own_days.map(|day| day.score).sum(),
            "total of participation {id}"
        );
    }

    let stored = dump_totals(app).await;
    recompute_totals(&app.pool, app.now()).await.unwrap();
    let recomputed = dump_totals(app).await;
    let list_difference = |first: &[String], second: &[String]| -> Vec<String> {
        first
            .iter()
            .filter(|row| second.binary_search(row).is_err())
            .cloned()
            .collect()
    };
    assert!(
        stored == recomputed,
        "only stored: {:#?}\nonly recomputed: {:#?}",
        list_difference(&stored, &recomputed),
        list_difference(&recomputed, &stored)
    );
}

#[tokio::test]
async fn recomputing_restores_corrupted_totals() {
    let fixture = Fixture::start(json!({})).await;
    fixture.log_entry(0, 20).await;
    let expected = dump_totals(&fixture.app).await;
    sqlx::raw_sql(
        "UPDATE participations SET total = 999, goal_met_at = now(), current_team_id = NULL,
             active_dates = '{}';
         UPDATE members SET active_dates = '{}';
         UPDATE participation_daily_totals SET date = date + 1;
         UPDATE daily_aggregates SET sum_value = 1;
         UPDATE team_daily_activity SET date = date + 1;
         DELETE FROM team_daily_totals",
    )
    .execute(&fixture.app.pool)
    .await
    .unwrap();

    recompute_totals(&fixture.app.pool, fixture.app.now())
        .await
        .unwrap();

    assert_eq!(dump_totals(&fixture.app).await, expected);
}
