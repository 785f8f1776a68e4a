//! The rules that apply a batch of synced items to a member's entries.

use std::collections::{BTreeSet, HashSet};

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sync_items::{SkipReason, SkippedItem, SyncItem};
use crate::dates::DateRange;
use crate::totals::{Entry, EntrySource, Participation};

/// The most entries that one participation can have on one date.
const MAX_ENTRIES_PER_DATE: usize = 50;

/// Which stored entries of its source a batch deletes.
pub enum Deletion {
    ExternalIds(Vec<String>),
    /// The batch is a complete listing of these dates, so an entry that it lacks is deleted.
    Unlisted(DateRange),
}

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncOutcome {
    /// Items that were new or had changed.
    stored_count: usize,
    /// Items that were already stored, or whose value was 0.
    unchanged_count: usize,
    deleted_count: usize,
    skipped: Vec<SkippedItem>,
}

pub struct SyncBatch {
    source: EntrySource,
    items: Vec<SyncItem>,
    skipped: Vec<SkippedItem>,
    /// The ids of all readable items, valid or not.
    listed_ids: HashSet<String>,
    deletion: Deletion,
}

impl SyncBatch {
    /// `today` is the date in the member's time zone.
    pub fn new(
        source: EntrySource,
        items: impl IntoIterator<Item = Result<SyncItem, SkippedItem>>,
        deletion: Deletion,
        today: NaiveDate,
    ) -> Self {
        let mut batch = Self {
            source,
            items: Vec::new(),
            skipped: Vec::new(),
            listed_ids: HashSet::new(),
            deletion,
        };
        for item in items {
            if let Ok(item) = &item {
                batch.listed_ids.insert(item.external_id.clone());
            }
            match item.and_then(|item| item.normalize(today)) {
                Ok(item) => batch.items.push(item),
                Err(skipped) => batch.skipped.push(skipped),
            }
        }
        batch
    }

    /// The dates that the batch names. It also affects the dates of [`Self::list_external_ids`].
    pub fn list_dates(&self) -> Vec<NaiveDate> {
        let mut dates: BTreeSet<_> = self.items.iter().map(|item| item.date).collect();
        if let Deletion::Unlisted(range) = self.deletion {
            dates.extend(range.iter_dates());
        }
        Vec::from_iter(dates)
    }

    pub fn list_external_ids(&self) -> Vec<String> {
        let mut ids: Vec<_> = self
            .items
            .iter()
            .map(|item| item.external_id.clone())
            .collect();
        if let Deletion::ExternalIds(deleted_ids) = &self.deletion {
            ids.extend_from_slice(deleted_ids);
        }
        ids
    }

    /// Changes the `entries` of `participations`, which are those whose standings are not final.
    pub fn apply(self, participations: &[&Participation], entries: &mut Vec<Entry>) -> SyncOutcome {
        let deleted_count = self.delete_entries(participations, entries);
        let mut outcome = SyncOutcome {
            deleted_count,
            skipped: self.skipped,
            ..SyncOutcome::default()
        };
        for item in &self.items {
            match apply_item(self.source, item, participations, entries) {
                Ok(true) => outcome.stored_count += 1,
                Ok(false) => outcome.unchanged_count += 1,
                Err(skipped) => outcome.skipped.push(skipped),
            }
        }
        outcome
    }

    /// Returns the number of distinct external ids deleted.
    fn delete_entries(&self, participations: &[&Participation], entries: &mut Vec<Entry>) -> usize {
        let is_deleted = |entry: &mut Entry| {
            entry.source == self.source
                && participations
                    .iter()
                    .any(|participation| participation.id == entry.participation_id)
                && entry
                    .external_id
                    .as_ref()
                    .is_some_and(|id| match &self.deletion {
                        Deletion::ExternalIds(deleted_ids) => deleted_ids.contains(id),
                        Deletion::Unlisted(range) => {
                            range.contains(entry.date) && !self.listed_ids.contains(id)
                        }
                    })
        };
        let deleted_ids: HashSet<_> = entries
            .extract_if(.., is_deleted)
            .map(|entry| entry.external_id)
            .collect();
        deleted_ids.len()
    }
}

/// Stores `item` in each participation that accepts it, and deletes it from any that no longer
/// does because its kind or date was edited. Returns whether it was stored with a change.
fn apply_item(
    source: EntrySource,
    item: &SyncItem,
    participations: &[&Participation],
    entries: &mut Vec<Entry>,
) -> Result<bool, SkippedItem> {
    // A locked phone, a denied permission and a new phone all report 0.
    if item.value.is_zero() {
        return Ok(false);
    }
    let mut skip_cause = (
        SkipReason::NoChallenge,
        "None of your challenges counts this kind and date.".to_owned(),
    );
    let mut has_changed = None;
    for participation in participations {
        let stored = entries
            .iter()
            .position(|entry| {
                entry.participation_id == participation.id
                    && entry.source == source
                    && entry.external_id.as_ref() == Some(&item.external_id)
            })
            .map(|index| entries.swap_remove(index));
        if participation.kind != item.kind || !participation.counts_date(item.date) {
            continue;
        }
        let stays_on_date = stored
            .as_ref()
            .is_some_and(|stored| stored.date == item.date);
        if !stays_on_date
            && count_entries(entries, participation.id, item.date) >= MAX_ENTRIES_PER_DATE
        {
            let message = format!("A date holds at most {MAX_ENTRIES_PER_DATE} entries.");
            skip_cause = (SkipReason::TooManyEntries, message);
            entries.extend(stored);
            continue;
        }
        let entry = build_entry(source, item, participation.id, stored.as_ref());
        *has_changed.get_or_insert(false) |= stored.as_ref() != Some(&entry);
        entries.push(entry);
    }
    let (reason, message) = skip_cause;
    has_changed.ok_or_else(|| SkippedItem::new(&item.external_id, reason, message))
}

fn count_entries(entries: &[Entry], participation_id: Uuid, date: NaiveDate) -> usize {
    entries
        .iter()
        .filter(|entry| entry.participation_id == participation_id && entry.date == date)
        .count()
}

fn build_entry(
    source: EntrySource,
    item: &SyncItem,
    participation_id: Uuid,
    stored: Option<&Entry>,
) -> Entry {
    Entry {
        id: stored.map_or_else(Uuid::now_v7, |stored| stored.id),
        participation_id,
        date: item.date,
        value: item.value,
        source,
        external_id: Some(item.external_id.clone()),
        started_at: item.started_at,
        ended_at: item.ended_at,
        client_id: None,
        recorded_at: None,
    }
}
