use cuspid_server::entities::enums::{BoothSize, ExhibitorStatus};
use cuspid_server::entities::exhibitor;
use cuspid_server::error::AppError;
use cuspid_server::services::{published_content, votes};
use sea_orm::ActiveValue::Set;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Fixture, create_fixture, put_vote};

impl Fixture {
    async fn add_votes(&self, exhibitor: &exhibitor::Model, vote_count: usize) {
        for _ in 0..vote_count {
            let (voter, _) = self.app.register_attendee(&self.event).await;
            put_vote(&voter, exhibitor).await.assert_status_ok();
        }
    }

    async fn list_tally_rows(&self) -> Vec<(BoothSize, Uuid, i64)> {
        let mut rows = Vec::new();
        for tally in votes::list_tallies(&self.app.state.db, self.event.id).await.unwrap() {
            rows.extend(
                tally.exhibitors.iter().map(|row| (tally.booth_size, row.exhibitor_id, row.vote_count)),
            );
        }
        rows
    }

    async fn publish_winners_at_closing_time(&self) -> Vec<Uuid> {
        votes::publish_winners(&self.app.state.db, self.event.id, self.event.voting_closes_at).await.unwrap()
    }
}

#[tokio::test]
async fn tallies_are_grouped_by_size_with_most_votes_first() {
    let fixture = create_fixture().await;
    let large_booth = fixture.app.create_exhibitor(&fixture.event, BoothSize::Large).await;
    fixture.add_votes(&large_booth, 3).await;
    fixture.add_votes(&fixture.booth_a, 1).await;
    fixture.add_votes(&fixture.booth_b, 2).await;

    let rows = fixture.list_tally_rows().await;

    let expected_rows = [
        (BoothSize::Small, fixture.booth_b.id, 2),
        (BoothSize::Small, fixture.booth_a.id, 1),
        (BoothSize::Large, large_booth.id, 3),
    ];
    assert_eq!(rows, expected_rows);
}

#[tokio::test]
async fn tallies_exclude_cancelled_registration() {
    let fixture = create_fixture().await;
    fixture.add_votes(&fixture.booth_a, 1).await;
    put_vote(&fixture.voter, &fixture.booth_a).await.assert_status_ok();

    fixture.cancel_registration().await;

    assert_eq!(fixture.list_tally_rows().await, [(BoothSize::Small, fixture.booth_a.id, 1)]);
}

#[tokio::test]
async fn tallies_exclude_votes_for_previous_booth_size() {
    let fixture = create_fixture().await;
    fixture.add_votes(&fixture.booth_a, 1).await;

    fixture.update_booth_a(|booth| booth.booth_size = Set(BoothSize::Medium)).await;

    assert_eq!(fixture.list_tally_rows().await, []);
}

#[tokio::test]
async fn withdrawn_exhibitor_does_not_win() {
    let fixture = create_fixture().await;
    fixture.add_votes(&fixture.booth_a, 2).await;
    fixture.add_votes(&fixture.booth_b, 1).await;
    fixture.update_booth_a(|booth| booth.status = Set(ExhibitorStatus::Withdrawn)).await;

    let winner_ids = fixture.publish_winners_at_closing_time().await;

    assert_eq!(winner_ids, [fixture.booth_b.id]);
}

#[tokio::test]
async fn published_winners_appear_in_event_list() {
    let fixture = create_fixture().await;
    let large_booth = fixture.app.create_exhibitor(&fixture.event, BoothSize::Large).await;
    fixture.add_votes(&fixture.booth_a, 2).await;
    fixture.add_votes(&fixture.booth_b, 1).await;
    fixture.add_votes(&large_booth, 1).await;

    fixture.publish_winners_at_closing_time().await;

    let events: Value = fixture.voter.get("/events").await.json();
    assert_eq!(events[0]["winningExhibitorIds"], json!([fixture.booth_a.id, large_booth.id]));
}

#[tokio::test]
async fn tie_gives_joint_winners() {
    let fixture = create_fixture().await;
    fixture.add_votes(&fixture.booth_a, 2).await;
    fixture.add_votes(&fixture.booth_b, 2).await;

    let mut winner_ids = fixture.publish_winners_at_closing_time().await;

    winner_ids.sort();
    assert_eq!(winner_ids, [fixture.booth_a.id, fixture.booth_b.id]);
}

#[tokio::test]
async fn publishing_same_winners_twice_increments_revision_once() {
    let fixture = create_fixture().await;
    fixture.add_votes(&fixture.booth_a, 1).await;

    fixture.publish_winners_at_closing_time().await;
    fixture.publish_winners_at_closing_time().await;

    let event = published_content::get_event(&fixture.app.state.db, fixture.event.id).await.unwrap();
    assert_eq!(event.revision, fixture.event.revision + 1);
}

#[tokio::test]
async fn publish_winners_is_rejected_while_voting_is_open() {
    let fixture = create_fixture().await;
    let state = &fixture.app.state;

    let result = votes::publish_winners(&state.db, fixture.event.id, state.clock.now()).await;

    assert!(matches!(result, Err(AppError::Unprocessable { code: "voting_not_closed", .. })));
}
