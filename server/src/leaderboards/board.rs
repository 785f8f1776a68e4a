//! A challenge's standings as one caller sees them, with aliases and team names.

use std::collections::HashMap;
use std::slice;
use std::sync::Arc;

use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cache::get_snapshot;
use super::queries::{self, OwnParticipation, Profile};
use super::ranking::{Ranked, Ranking, Scored};
use super::snapshot::Snapshot;
use super::standings::StandingsView;
use crate::auth::Caller;
use crate::challenges::{Challenge, GoalType};
use crate::error::ApiResult;
use crate::members::Avatar;
use crate::pagination::{Page, PageRequest};
use crate::state::AppState;

/// The rows whose labels a snapshot keeps: a default page, and the row that moves up into it when
/// the caller's own row drops out.
const LABELLED_ROW_COUNT: usize = 51;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IndividualStanding {
    rank: usize,
    participation_id: Uuid,
    member_id: Uuid,
    alias: String,
    pub(super) avatar: Avatar,
    team_name: String,
    /// In the challenge's metric or, under a daily goal, the number of dates on target.
    total: Decimal,
}

impl IndividualStanding {
    pub(super) fn new(rank: usize, total: Decimal, profile: Profile) -> Self {
        let Profile {
            participation_id,
            member_id,
            alias,
            avatar,
            team_name,
        } = profile;
        Self {
            rank,
            participation_id,
            member_id,
            alias,
            avatar,
            team_name,
            total,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeamStanding {
    pub rank: usize,
    team_id: Uuid,
    name: String,
    /// `total`, or under `teamAverage` scoring `total` divided by `memberCount`.
    score: Decimal,
    total: Decimal,
    /// Current participants, and former participants with counted entries.
    member_count: i64,
}

/// One challenge's standings for one caller.
pub struct Board<'a> {
    pub challenge: &'a Challenge,
    pub snapshot: Arc<Snapshot>,
    pub own: Option<OwnParticipation>,
}

impl<'a> Board<'a> {
    /// Returns a board for each of `challenges`, in the same order.
    pub async fn load_all(
        state: &AppState,
        caller: &Caller,
        challenges: &'a [Challenge],
    ) -> ApiResult<Vec<Self>> {
        let challenge_ids: Vec<_> = challenges.iter().map(|challenge| challenge.id).collect();
        let mut own_participations =
            queries::load_own_participations(&state.pool, caller.member_id, &challenge_ids).await?;
        let mut boards = Vec::with_capacity(challenges.len());
        for challenge in challenges {
            let snapshot = get_snapshot(state, challenge).await?;
            boards.push(Self {
                challenge,
                snapshot,
                own: own_participations.remove(&challenge.id),
            });
        }
        Ok(boards)
    }

    pub async fn load(
        state: &AppState,
        caller: &Caller,
        challenge: &'a Challenge,
    ) -> ApiResult<Self> {
        Ok(Self::load_all(state, caller, slice::from_ref(challenge))
            .await?
            .remove(0))
    }

    /// Progress towards a shared goal, or `None` under any other goal type.
    pub fn get_shared_total(&self) -> Option<Decimal> {
        (self.challenge.goal_type == GoalType::Shared).then(|| self.get_view().shared_total)
    }

    pub fn get_view(&self) -> StandingsView<'_> {
        self.snapshot
            .standings
            .view_as(self.own.as_ref().map(|own| own.participant))
    }

    /// The caller's rank, unless they are excluded or not a participant.
    pub fn get_own_rank(&self) -> Option<usize> {
        self.get_view()
            .rank_participant(self.own.as_ref()?.participant)
    }

    pub fn get_own_team(&self) -> Option<TeamStanding> {
        let own = self.own.as_ref()?;
        let view = self.get_view();
        let row = view.rank_team(own.participant.team_id)?;
        Some(build_team_standing(
            &view,
            row,
            own.profile.team_name.clone(),
        ))
    }

    pub async fn list_individuals(
        &self,
        pool: &PgPool,
        request: &PageRequest,
    ) -> ApiResult<Page<IndividualStanding>> {
        let Page { items, next_cursor } = get_ranked_page(self.get_view().individuals, request)?;
        Ok(Page {
            items: self.label_individuals(pool, &items).await?,
            next_cursor,
        })
    }

    /// A row whose member was deleted after the snapshot is left out.
    pub async fn label_individuals(
        &self,
        pool: &PgPool,
        rows: &[Ranked],
    ) -> sqlx::Result<Vec<IndividualStanding>> {
        let load_top_profiles = || async {
            let member_ids = list_labelled_ids(self.snapshot.standings.iter_individuals());
            queries::load_profiles(pool, self.challenge.id, &member_ids).await
        };
        let top_profiles = self
            .snapshot
            .top_profiles
            .get_or_try_init(load_top_profiles)
            .await?;
        let own_profile = self.own.as_ref().map(|own| &own.profile);
        let find_known = |id: Uuid| {
            own_profile
                .filter(|profile| profile.member_id == id)
                .or_else(|| top_profiles.get(&id))
        };

        let missing_ids = list_missing_ids(rows, |id| find_known(id).is_some());
        let mut other_profiles = HashMap::new();
        if !missing_ids.is_empty() {
            other_profiles = queries::load_profiles(pool, self.challenge.id, &missing_ids).await?;
        }
        let standings = rows.iter().filter_map(|row| {
            let profile = find_known(row.id)
                .cloned()
                .or_else(|| other_profiles.remove(&row.id))?;
            Some(IndividualStanding::new(row.rank, row.score, profile))
        });
        Ok(standings.collect())
    }

    pub async fn list_teams(
        &self,
        pool: &PgPool,
        request: &PageRequest,
    ) -> ApiResult<Page<TeamStanding>> {
        let view = self.get_view();
        let Page {
            items: rows,
            next_cursor,
        } = get_ranked_page(view.teams, request)?;
        let load_top_names = || async {
            queries::load_team_names(
                pool,
                &list_labelled_ids(self.snapshot.standings.iter_teams()),
            )
            .await
        };
        let top_names = self
            .snapshot
            .top_team_names
            .get_or_try_init(load_top_names)
            .await?;

        let missing_ids = list_missing_ids(&rows, |id| top_names.contains_key(&id));
        let mut other_names = HashMap::new();
        if !missing_ids.is_empty() {
            other_names = queries::load_team_names(pool, &missing_ids).await?;
        }
        let items = rows.into_iter().filter_map(|row| {
            let name = top_names
                .get(&row.id)
                .cloned()
                .or_else(|| other_names.remove(&row.id))?;
            Some(build_team_standing(&view, row, name))
        });
        Ok(Page {
            items: items.collect(),
            next_cursor,
        })
    }
}

fn get_ranked_page(ranking: Ranking<'_>, request: &PageRequest) -> ApiResult<Page<Ranked>> {
    let rows = ranking
        .iter_after(request.decode_cursor()?)
        .take(request.get_page_size() + 1);
    Ok(request.build_page(rows.collect(), |row| Scored {
        id: row.id,
        score: row.score,
    }))
}

fn list_labelled_ids(rows: impl Iterator<Item = Ranked>) -> Vec<Uuid> {
    rows.take(LABELLED_ROW_COUNT).map(|row| row.id).collect()
}

fn list_missing_ids(rows: &[Ranked], is_known: impl Fn(Uuid) -> bool) -> Vec<Uuid> {
    rows.iter()
        .map(|row| row.id)
        .filter(|id| !is_known(*id))
        .collect()
}

fn build_team_standing(view: &StandingsView<'_>, row: Ranked, name: String) -> TeamStanding {
    let tally = view.get_team(row.id);
    TeamStanding {
        rank: row.rank,
        team_id: row.id,
        name,
        score: row.score,
        total: tally.total,
        member_count: tally.member_count,
    }
}
