//! Distributes changes to the WebSocket connections of this process.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::{broadcast, watch};
use uuid::Uuid;

use super::Change;

/// A subscriber that falls further behind receives `Update::Gap`.
const BROADCAST_CAPACITY: usize = 256;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Update {
    Change(Change),
    /// Changes may have been missed.
    Gap,
}

pub struct ChangeHub {
    broadcast_sender: broadcast::Sender<Update>,
    /// One channel per connected user, so that a user's change wakes only their connections.
    user_senders: Mutex<HashMap<Uuid, watch::Sender<()>>>,
}

impl Default for ChangeHub {
    fn default() -> Self {
        Self { broadcast_sender: broadcast::Sender::new(BROADCAST_CAPACITY), user_senders: Mutex::default() }
    }
}

impl ChangeHub {
    pub fn subscribe_user(&self, user_id: Uuid) -> Subscription<'_> {
        Subscription {
            broadcast_receiver: self.broadcast_sender.subscribe(),
            user_receiver: self.lock_user_senders().entry(user_id).or_default().subscribe(),
            guard: UserChannelGuard { hub: self, user_id },
        }
    }

    pub fn publish_update(&self, update: Update) {
        if let Update::Change(Change::User { user_id }) = update {
            if let Some(sender) = self.lock_user_senders().get(&user_id) {
                sender.send_replace(());
            }
        } else {
            // `send` fails only when there is no subscriber.
            let _ = self.broadcast_sender.send(update);
        }
    }

    fn lock_user_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.user_senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription<'a> {
    broadcast_receiver: broadcast::Receiver<Update>,
    user_receiver: watch::Receiver<()>,
    /// Declared after `user_receiver`, so that it is dropped after it.
    guard: UserChannelGuard<'a>,
}

impl Subscription<'_> {
    /// Cancel safe. Several unread changes to the user arrive as one.
    pub async fn receive_update(&mut self) -> Update {
        tokio::select! {
            update = self.broadcast_receiver.recv() => update.unwrap_or(Update::Gap),
            Ok(()) = self.user_receiver.changed() => Update::Change(Change::User { user_id: self.guard.user_id }),
        }
    }
}

/// Removes the user's channel from the hub when it has no receiver left.
struct UserChannelGuard<'a> {
    hub: &'a ChangeHub,
    user_id: Uuid,
}

impl Drop for UserChannelGuard<'_> {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_user_senders();
        if senders.get(&self.user_id).is_some_and(watch::Sender::is_closed) {
            senders.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    const USER_ID: Uuid = Uuid::from_u128(1);
    const USER_UPDATE: Update = Update::Change(Change::User { user_id: USER_ID });

    #[test]
    fn user_change_does_not_reach_another_user() {
        let hub = ChangeHub::default();
        let mut subscription = hub.subscribe_user(Uuid::from_u128(2));

        hub.publish_update(USER_UPDATE);

        assert_eq!(subscription.receive_update().now_or_never(), None);
    }

    #[test]
    fn user_change_reaches_remaining_subscription_after_another_is_dropped() {
        let hub = ChangeHub::default();
        let mut subscription = hub.subscribe_user(USER_ID);
        drop(hub.subscribe_user(USER_ID));

        hub.publish_update(USER_UPDATE);

        assert_eq!(subscription.receive_update().now_or_never(), Some(USER_UPDATE));
    }

    #[test]
    fn dropping_last_subscription_removes_user_channel() {
        let hub = ChangeHub::default();

        drop(hub.subscribe_user(USER_ID));

        assert!(hub.lock_user_senders().is_empty());
    }

    #[test]
    fn lagging_subscription_receives_gap() {
        let hub = ChangeHub::default();
        let mut subscription = hub.subscribe_user(USER_ID);

        for revision in 0..=BROADCAST_CAPACITY as i64 {
            hub.publish_update(Update::Change(Change::Content { event_id: Uuid::nil(), revision }));
        }

        assert_eq!(subscription.receive_update().now_or_never(), Some(Update::Gap));
    }
}
