//! A sorted list of scores with standard competition ranks: 1, 2, 2, 4.

use std::cmp::Ordering;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// A member's or a team's score. Higher scores sort first, and `id` orders ties.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct Scored {
    pub id: Uuid,
    pub score: Decimal,
}

impl Ord for Scored {
    fn cmp(&self, other: &Self) -> Ordering {
        other
            .score
            .cmp(&self.score)
            .then_with(|| self.id.cmp(&other.id))
    }
}

impl PartialOrd for Scored {
    fn partial_cmp(&self, other: &Self) -> Option<Ordering> {
        Some(self.cmp(other))
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Ranked {
    pub rank: usize,
    pub id: Uuid,
    pub score: Decimal,
}

/// Sorted `rows` as they would be without `removed` and with `added`, at no cost in copying.
#[derive(Clone, Copy)]
pub struct Ranking<'a> {
    rows: &'a [Scored],
    removed: Option<Scored>,
    added: Option<Scored>,
}

impl<'a> Ranking<'a> {
    pub fn new(rows: &'a [Scored]) -> Self {
        Self {
            rows,
            removed: None,
            added: None,
        }
    }

    /// Replaces `removed`, which must be one of the rows, with `added`.
    #[must_use]
    pub fn replace(self, removed: Option<Scored>, added: Option<Scored>) -> Self {
        Self {
            removed,
            added,
            ..self
        }
    }

    /// The rank that `score` has, or would have.
    pub fn get_rank(self, score: Decimal) -> usize {
        let count_if_higher =
            |row: Option<Scored>| usize::from(row.is_some_and(|row| row.score > score));
        1 + self.count_higher_rows(score) + count_if_higher(self.added)
            - count_if_higher(self.removed)
    }

    /// The lowest score above `score`.
    pub fn find_next_score(self, score: Decimal) -> Option<Decimal> {
        let higher_rows = &self.rows[..self.count_higher_rows(score)];
        let stored = higher_rows.iter().rfind(|row| Some(**row) != self.removed);
        let added = self.added.as_ref().filter(|row| row.score > score);
        stored.into_iter().chain(added).map(|row| row.score).min()
    }

    /// The rows in order, starting after `cursor`.
    pub fn iter_after(self, cursor: Option<Scored>) -> impl Iterator<Item = Ranked> + 'a {
        let is_after_cursor = move |row: &Scored| cursor.is_none_or(|cursor| *row > cursor);
        let rows = &self.rows[self.rows.partition_point(|row| !is_after_cursor(row))..];
        let added = self.added.filter(is_after_cursor);
        let (above, below) = rows.split_at(rows.partition_point(|row| Some(*row) < added));
        let is_kept = move |row: &Scored| Some(*row) != self.removed;
        (above.iter().copied().filter(is_kept))
            .chain(added)
            .chain(below.iter().copied().filter(is_kept))
            .map(move |Scored { id, score }| Ranked {
                rank: self.get_rank(score),
                id,
                score,
            })
    }

    fn count_higher_rows(self, score: Decimal) -> usize {
        self.rows.partition_point(|row| row.score > score)
    }
}

/// Returns `rows` without `removed` and with `added`, in one pass. All four are sorted by key, and
/// `removed` is a subset of `rows`.
pub fn replace_sorted<T: Copy + PartialEq, K: Ord>(
    rows: &[T],
    removed: &[T],
    added: &[T],
    get_key: impl Fn(&T) -> K,
) -> Vec<T> {
    let mut merged = Vec::with_capacity(rows.len() + added.len() - removed.len());
    let (mut removed, mut added) = (removed.iter().peekable(), added.iter().peekable());
    for row in rows {
        while let Some(new_row) = added.next_if(|new_row| get_key(new_row) < get_key(row)) {
            merged.push(*new_row);
        }
        if removed.next_if_eq(&row).is_none() {
            merged.push(*row);
        }
    }
    merged.extend(added);
    merged
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn build_rows(scores: &[u8]) -> Vec<Scored> {
        let mut rows: Vec<_> = (0..)
            .zip(scores)
            .map(|(index, score)| Scored {
                id: Uuid::from_u128(index),
                score: (*score).into(),
            })
            .collect();
        rows.sort();
        rows
    }

    #[test]
    fn tied_scores_share_a_rank_and_skip_the_next() {
        let rows = build_rows(&[5, 9, 5, 1]);
        let ranks: Vec<_> = Ranking::new(&rows)
            .iter_after(None)
            .map(|row| row.rank)
            .collect();
        assert_eq!(ranks, [1, 2, 2, 4]);
    }

    #[test]
    fn replacing_sorted_rows_keeps_the_order() {
        let merged = replace_sorted(&[2, 4, 6], &[2, 4], &[1, 4, 5, 7], |row| *row);
        assert_eq!(merged, [1, 4, 5, 6, 7]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn replacing_a_row_equals_sorting_again(
            mut scores in prop::collection::vec(0..6_u8, 1..12),
            new_score in 0..6_u8,
            cursor_index in prop::option::of(any::<prop::sample::Index>()),
        ) {
            let old_rows = build_rows(&scores);
            let removed = Scored { id: Uuid::nil(), score: scores[0].into() };
            let added = Scored { score: new_score.into(), ..removed };
            scores[0] = new_score;
            let new_rows = build_rows(&scores);
            let cursor = cursor_index.map(|index| *index.get(&new_rows));

            let actual = Ranking::new(&old_rows).replace(Some(removed), Some(added));
            let expected = Ranking::new(&new_rows);

            prop_assert_eq!(
                actual.iter_after(cursor).collect::<Vec<_>>(),
                expected.iter_after(cursor).collect::<Vec<_>>()
            );
            for score in (0..6).map(Decimal::from) {
                prop_assert_eq!(actual.find_next_score(score), expected.find_next_score(score));
            }
        }
    }
}
