use cuspid_server::entities::enums::BoothSize;
use cuspid_server::entities::{event, exhibitor};
use sea_orm::ActiveValue::Set;

use super::fixtures::BackOffice;

async fn create_booth(
    office: &BackOffice,
    name: &str,
    booth_size: BoothSize,
    vote_count: usize,
) -> exhibitor::Model {
    let exhibitor = office
        .app
        .create_exhibitor_with(&office.event, |row| {
            row.name = Set(name.to_owned());
            row.booth_size = Set(booth_size);
        })
        .await;
    for _ in 0..vote_count {
        office.add_vote(&exhibitor).await;
    }
    exhibitor
}

async fn close_voting(office: &BackOffice) {
    office.submit_editor("/settings", &[("votingClosesAt", "2027-03-18T09:00")]).await;
}

#[tokio::test]
async fn tallies_are_ranked_within_each_size() {
    let office = BackOffice::start().await;
    create_booth(&office, "Acacia", BoothSize::Small, 1).await;
    create_booth(&office, "Wattle", BoothSize::Small, 2).await;
    create_booth(&office, "Opal", BoothSize::Large, 3).await;

    let page = office.open_page("/voting").await;

    let expected =
        ["1 Wattle Booth A12 · 2 votes", "2 Acacia Booth A12 · 1 vote", "1 Opal Booth A12 · 3 votes"];
    assert_eq!(page.list_texts(".tally li"), expected);
}

#[tokio::test]
async fn publishing_is_not_offered_while_voting_is_open() {
    let office = BackOffice::start().await;

    let page = office.open_page("/voting").await;

    page.assert_text(".alert", "once voting closes");
    assert!(!page.has_element("main form"));
}

#[tokio::test]
async fn publishing_is_rejected_after_voting_reopens() {
    let office = BackOffice::start().await;
    close_voting(&office).await;
    let stale_page = office.open_page("/voting").await;
    office.submit_editor("/settings", &[("votingClosesAt", "2027-03-19T09:00")]).await;

    let page = office.browser.submit_form(&stale_page, "#publish form", &[]).await;

    page.assert_text("[role=alert]", "after voting has closed");
    assert_eq!(office.get_only_row::<event::Entity>().await.winning_exhibitor_ids, None);
}

#[tokio::test]
async fn a_tie_publishes_joint_winners() {
    let office = BackOffice::start().await;
    create_booth(&office, "Acacia", BoothSize::Small, 1).await;
    create_booth(&office, "Wattle", BoothSize::Small, 1).await;
    close_voting(&office).await;

    let page = office.submit_action("/voting", "publish", &[]).await;

    assert_eq!(page.list_texts(".winner h3"), ["Acacia", "Wattle"]);
}

#[tokio::test]
async fn withdrawing_a_winner_prompts_to_publish_again() {
    let office = BackOffice::start().await;
    let winner = create_booth(&office, "Acacia", BoothSize::Small, 1).await;
    close_voting(&office).await;
    office.submit_action("/voting", "publish", &[]).await;

    office.submit_action(format!("/exhibitors/{}", winner.id), "withdraw", &[]).await;

    office.open_page("/voting").await.assert_text(".alert", "The leaders have changed");
}
