//! The rules that turn a challenge's participations into individual and team standings.

use std::collections::HashMap;

use rust_decimal::{Decimal, RoundingStrategy};
use uuid::Uuid;

use super::ranking::{Ranked, Ranking, Scored, replace_sorted};
use crate::challenges::Scoring;

/// What the standings need of a participation.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Participant {
    pub member_id: Uuid,
    pub team_id: Uuid,
    pub total: Decimal,
    pub is_joined: bool,
    /// Whether it counts for its team: joined or left with counted entries, and not excluded.
    pub is_counted: bool,
    pub is_hidden: bool,
}

impl Participant {
    /// The participant's row on the individual leaderboard, if it has one.
    fn to_listed_row(self) -> Option<Scored> {
        (self.is_counted && !self.is_hidden).then_some(Scored {
            id: self.member_id,
            score: self.total,
        })
    }

    fn get_counted_total(self) -> Decimal {
        if self.is_counted {
            self.total
        } else {
            Decimal::ZERO
        }
    }
}

/// The sum of a team's counted participants.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct TeamTally {
    pub total: Decimal,
    pub member_count: i64,
}

impl TeamTally {
    /// The team's score, or `None` for a team without counted participants.
    pub fn get_score(self, scoring: Scoring) -> Option<Decimal> {
        (self.member_count > 0).then(|| match scoring {
            Scoring::Total => self.total,
            Scoring::TeamAverage => (self.total / Decimal::from(self.member_count))
                .round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero),
        })
    }

    fn add(&mut self, participant: Participant) {
        self.total += participant.get_counted_total();
        self.member_count += i64::from(participant.is_counted);
    }

    fn subtract(&mut self, participant: Participant) {
        self.total -= participant.get_counted_total();
        self.member_count -= i64::from(participant.is_counted);
    }

    fn to_row(self, team_id: Uuid, scoring: Scoring) -> Option<Scored> {
        self.get_score(scoring)
            .map(|score| Scored { id: team_id, score })
    }
}

/// A challenge's standings at one instant.
pub struct Standings {
    pub(super) scoring: Scoring,
    /// Sorted by `member_id`.
    participants: Vec<Participant>,
    individuals: Vec<Scored>,
    tallies: HashMap<Uuid, TeamTally>,
    teams: Vec<Scored>,
    joined_count: usize,
    shared_total: Decimal,
}

impl Standings {
    pub fn new(scoring: Scoring, mut participants: Vec<Participant>) -> Self {
        participants.sort_unstable_by_key(|participant| participant.member_id);
        let individuals = list_rows(&participants);
        let mut tallies = HashMap::new();
        add_to_tallies(&mut tallies, &participants);
        Self::from_parts(scoring, participants, individuals, tallies)
    }

    /// Returns a copy in which each of `changes` is added, or replaces the same member's row.
    #[must_use]
    pub fn with_participants(&self, mut changes: Vec<Participant>) -> Self {
        changes.sort_unstable_by_key(|participant| participant.member_id);
        let replaced: Vec<_> = changes
            .iter()
            .filter_map(|change| self.find_participant(change.member_id))
            .collect();

        let mut tallies = self.tallies.clone();
        for participant in &replaced {
            tallies
                .entry(participant.team_id)
                .or_default()
                .subtract(*participant);
        }
        add_to_tallies(&mut tallies, &changes);

        let individuals = replace_sorted(
            &self.individuals,
            &list_rows(&replaced),
            &list_rows(&changes),
            |row| *row,
        );
        let participants =
            replace_sorted(&self.participants, &replaced, &changes, |row| row.member_id);
        Self::from_parts(self.scoring, participants, individuals, tallies)
    }

    fn from_parts(
        scoring: Scoring,
        participants: Vec<Participant>,
        individuals: Vec<Scored>,
        tallies: HashMap<Uuid, TeamTally>,
    ) -> Self {
        let mut teams: Vec<_> = tallies
            .iter()
            .filter_map(|(id, tally)| tally.to_row(*id, scoring))
            .collect();
        teams.sort_unstable();
        Self {
            scoring,
            joined_count: participants
                .iter()
                .filter(|participant| participant.is_joined)
                .count(),
            shared_total: tallies.values().map(|tally| tally.total).sum(),
            participants,
            individuals,
            tallies,
            teams,
        }
    }

    /// The members in order of rank, without hidden and excluded ones.
    pub fn iter_individuals(&self) -> impl Iterator<Item = Ranked> {
        Ranking::new(&self.individuals).iter_after(None)
    }

    pub fn iter_teams(&self) -> impl Iterator<Item = Ranked> {
        Ranking::new(&self.teams).iter_after(None)
    }

    /// Each counted member with the rank that they see for themselves, in no particular order. A
    /// hidden member has the rank of their total among the listed members.
    pub fn iter_own_ranks(&self) -> impl Iterator<Item = Ranked> {
        let view = self.view_as(None);
        self.participants.iter().filter_map(move |&participant| {
            Some(Ranked {
                rank: view.rank_participant(participant)?,
                id: participant.member_id,
                score: participant.total,
            })
        })
    }

    pub fn get_team(&self, team_id: Uuid) -> Option<TeamTally> {
        self.tallies.get(&team_id).copied()
    }

    /// The sum of all counted totals, which a shared goal measures.
    pub fn shared_total(&self) -> Decimal {
        self.shared_total
    }

    pub(super) fn count_participations(&self) -> usize {
        self.participants.len()
    }

    /// The standings with `own`, the caller's current row, in place of its stored version.
    pub fn view_as(&self, own: Option<Participant>) -> StandingsView<'_> {
        let mut view = StandingsView {
            standings: self,
            individuals: Ranking::new(&self.individuals),
            teams: Ranking::new(&self.teams),
            own_team: None,
            participant_count: self.joined_count,
            shared_total: self.shared_total,
        };
        let Some(own) = own else {
            return view;
        };

        let stored = self.find_participant(own.member_id);
        let stored_tally = self.get_team(own.team_id).unwrap_or_default();
        let mut tally = stored_tally;
        if let Some(stored) = stored {
            view.participant_count -= usize::from(stored.is_joined);
            view.shared_total -= stored.get_counted_total();
            if stored.team_id == own.team_id {
                tally.subtract(stored);
            }
        }
        view.participant_count += usize::from(own.is_joined);
        view.shared_total += own.get_counted_total();
        tally.add(own);

        view.individuals = view.individuals.replace(
            stored.and_then(Participant::to_listed_row),
            own.to_listed_row(),
        );
        view.teams = view.teams.replace(
            stored_tally.to_row(own.team_id, self.scoring),
            tally.to_row(own.team_id, self.scoring),
        );
        view.own_team = Some((own.team_id, tally));
        view
    }

    fn find_participant(&self, member_id: Uuid) -> Option<Participant> {
        let index = self
            .participants
            .binary_search_by_key(&member_id, |row| row.member_id)
            .ok()?;
        Some(self.participants[index])
    }
}

fn add_to_tallies(tallies: &mut HashMap<Uuid, TeamTally>, participants: &[Participant]) {
    for participant in participants {
        tallies
            .entry(participant.team_id)
            .or_default()
            .add(*participant);
    }
}

/// The sorted rows of `participants` on the individual leaderboard.
fn list_rows(participants: &[Participant]) -> Vec<Scored> {
    let mut rows = Vec::with_capacity(participants.len());
    rows.extend(participants.iter().filter_map(|row| row.to_listed_row()));
    rows.sort_unstable();
    rows
}

/// The standings as one member sees them.
pub struct StandingsView<'a> {
    standings: &'a Standings,
    own_team: Option<(Uuid, TeamTally)>,
    pub individuals: Ranking<'a>,
    pub teams: Ranking<'a>,
    /// The number of members who have joined and not left.
    pub participant_count: usize,
    pub shared_total: Decimal,
}

impl StandingsView<'_> {
    pub fn get_team(&self, team_id: Uuid) -> TeamTally {
        match self.own_team {
            Some((own_team_id, tally)) if own_team_id == team_id => tally,
            _ => self.standings.get_team(team_id).unwrap_or_default(),
        }
    }

    /// The team's rank and score, if it has counted participants.
    pub fn rank_team(&self, team_id: Uuid) -> Option<Ranked> {
        let score = self.get_team(team_id).get_score(self.standings.scoring)?;
        Some(Ranked {
            rank: self.teams.get_rank(score),
            id: team_id,
            score,
        })
    }

    /// The participant's rank, if it is counted.
    pub fn rank_participant(&self, participant: Participant) -> Option<usize> {
        participant
            .is_counted
            .then(|| self.individuals.get_rank(participant.total))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const RED_TEAM: Uuid = Uuid::from_u128(100);
    const BLUE_TEAM: Uuid = Uuid::from_u128(200);

    fn build_participant(member_number: u128, team_id: Uuid, total: i64) -> Participant {
        Participant {
            member_id: Uuid::from_u128(member_number),
            team_id,
            total: total.into(),
            is_joined: true,
            is_counted: true,
            is_hidden: false,
        }
    }

    fn build_standings() -> Standings {
        let participants = vec![
            build_participant(1, RED_TEAM, 30),
            build_participant(2, BLUE_TEAM, 20),
        ];
        Standings::new(Scoring::Total, participants)
    }

    #[test]
    fn replacing_a_participant_moves_their_total_between_teams() {
        let standings =
            build_standings().with_participants(vec![build_participant(1, BLUE_TEAM, 5)]);
        let expected = Ranked {
            rank: 1,
            id: BLUE_TEAM,
            score: 25.into(),
        };
        assert_eq!(standings.iter_teams().collect::<Vec<_>>(), [expected]);
    }

    #[test]
    fn a_view_ranks_the_caller_by_their_current_total() {
        let own = build_participant(1, RED_TEAM, 10);
        assert_eq!(
            build_standings().view_as(Some(own)).rank_participant(own),
            Some(2)
        );
    }

    #[test]
    fn a_view_ranks_the_callers_team_by_their_current_total() {
        let standings = build_standings();
        let view = standings.view_as(Some(build_participant(2, BLUE_TEAM, 45)));
        let expected = Ranked {
            rank: 1,
            id: BLUE_TEAM,
            score: 45.into(),
        };
        assert_eq!(view.teams.iter_after(None).next(), Some(expected));
    }

    #[test]
    fn a_view_counts_a_caller_who_has_just_joined() {
        let standings = build_standings();
        let view = standings.view_as(Some(build_participant(3, BLUE_TEAM, 5)));
        assert_eq!((view.participant_count, view.shared_total), (3, 55.into()));
    }
}
