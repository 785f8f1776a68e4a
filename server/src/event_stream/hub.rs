//! This server's outgoing events and open subscriptions.

use std::{
    collections::{BTreeSet, HashMap},
    sync::{Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use tokio::sync::broadcast;

use super::{Audience, Event};

/// Equal events that fall due within one interval are sent once.
pub(super) const FLUSH_INTERVAL: Duration = Duration::from_millis(250);
/// A stream that falls further behind than this receives [`Event::Resync`].
const ORGANIZATION_BACKLOG: usize = 64;
const MEMBER_BACKLOG: usize = 4;

#[derive(Default)]
pub struct EventHub {
    outbox: Mutex<Outbox>,
    channels: Mutex<HashMap<Audience, broadcast::Sender<Event>>>,
}

#[derive(Default)]
struct Outbox {
    flush_count: u128,
    /// Each event with the `flush_count` at which it is due.
    events: BTreeSet<(u128, Audience, Event)>,
}

impl EventHub {
    /// Sends `event` to the audience's streams on every server. Call it after the commit.
    pub fn publish(&self, audience: Audience, event: Event) {
        self.publish_after(Duration::ZERO, audience, event);
    }

    /// Like [`Self::publish`], but no earlier than `delay` from now.
    pub fn publish_after(&self, delay: Duration, audience: Audience, event: Event) {
        let skipped_flush_count = delay.as_millis().div_ceil(FLUSH_INTERVAL.as_millis());
        let mut outbox = lock_mutex(&self.outbox);
        let due_flush = outbox.flush_count + skipped_flush_count;
        outbox.events.insert((due_flush, audience, event));
    }

    pub(super) fn take_due_events(&self) -> Vec<(Audience, Event)> {
        let mut outbox = lock_mutex(&self.outbox);
        let current_flush = outbox.flush_count;
        outbox.flush_count += 1;
        outbox
            .events
            .extract_if(.., |(due_flush, ..)| *due_flush <= current_flush)
            .map(|(_, audience, event)| (audience, event))
            .collect()
    }

    pub(super) fn subscribe(&self, audience: Audience) -> broadcast::Receiver<Event> {
        let backlog = match audience {
            Audience::Organization(_) => ORGANIZATION_BACKLOG,
            Audience::Member(_) => MEMBER_BACKLOG,
        };
        lock_mutex(&self.channels)
            .entry(audience)
            .or_insert_with(|| broadcast::Sender::new(backlog))
            .subscribe()
    }

    pub(super) fn count_subscribers(&self, audience: Audience) -> usize {
        lock_mutex(&self.channels)
            .get(&audience)
            .map_or(0, broadcast::Sender::receiver_count)
    }

    /// Hands `event` to this server's streams.
    pub(super) fn dispatch(&self, audience: Audience, event: Event) {
        if let Some(channel) = lock_mutex(&self.channels).get(&audience) {
            // Sending fails only when the last stream has closed.
            channel.send(event).ok();
        }
    }

    pub(super) fn dispatch_resync(&self) {
        for (audience, channel) in lock_mutex(&self.channels).iter() {
            if matches!(audience, Audience::Organization(_)) {
                channel.send(Event::Resync).ok();
            }
        }
    }

    pub(super) fn remove_unused_channels(&self) {
        lock_mutex(&self.channels).retain(|_, channel| channel.receiver_count() > 0);
    }
}

/// No critical section here leaves its data inconsistent, so a poisoned lock is still usable.
fn lock_mutex<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}
