use std::collections::HashSet;

use cuspid_server::entities::registration;
use futures_util::{Stream, StreamExt, stream};
use reqwest::StatusCode;
use uuid::Uuid;

use super::deployment::{Deployment, fetch_status};

const ATTENDEE_COUNT: usize = 32;
const KIOSK_COUNT: usize = 8;

async fn register_attendees(deployment: &Deployment) -> Vec<registration::Model> {
    let mut registrations = Vec::new();
    for _ in 0..ATTENDEE_COUNT {
        registrations.push(deployment.app.register_attendee(&deployment.event).await.1);
    }
    registrations
}

/// Keeps `KIOSK_COUNT` requests in progress, and yields the id of each acknowledged registration.
fn send_check_ins(
    deployment: &Deployment,
    registrations: &[registration::Model],
) -> impl Stream<Item = Uuid> + use<> {
    let requests: Vec<_> = registrations
        .iter()
        .map(|registration| (registration.id, deployment.create_check_in_request(registration)))
        .collect();
    stream::iter(requests)
        .map(|(registration_id, request)| async move {
            assert_eq!(fetch_status(request).await, StatusCode::OK);
            registration_id
        })
        .buffer_unordered(KIOSK_COUNT)
}

/// Kills the server when it has acknowledged half of `registrations`, and returns the ids of that half.
async fn kill_server_during_burst(
    deployment: &mut Deployment,
    registrations: &[registration::Model],
) -> HashSet<Uuid> {
    let mut check_ins = send_check_ins(deployment, registrations);
    let acknowledged_ids = check_ins.by_ref().take(registrations.len() / 2).collect().await;
    deployment.server.send_sigkill().await;
    acknowledged_ids
}

#[tokio::test]
async fn sigkill_during_burst_loses_no_acknowledged_check_in() {
    let mut deployment = Deployment::start().await;
    let registrations = register_attendees(&deployment).await;

    let acknowledged_ids = kill_server_during_burst(&mut deployment, &registrations).await;

    let lost_ids = &acknowledged_ids - &deployment.list_checked_in_ids().await;
    assert_eq!(lost_ids, HashSet::new());
}

#[tokio::test]
async fn burst_repeated_after_sigkill_checks_every_attendee_in() {
    let mut deployment = Deployment::start().await;
    let registrations = register_attendees(&deployment).await;
    kill_server_during_burst(&mut deployment, &registrations).await;
    deployment.restart_server().await;

    send_check_ins(&deployment, &registrations).count().await;

    assert_eq!(deployment.list_checked_in_ids().await.len(), ATTENDEE_COUNT);
}

#[tokio::test]
async fn sigterm_completes_request_in_progress_before_exit() {
    let mut deployment = Deployment::start().await;
    let (blocking_transaction, check_in) = deployment.start_blocked_check_in().await;

    deployment.server.send_sigterm().await;
    deployment.server.log.wait_for_record("shutting down").await;
    blocking_transaction.rollback().await.unwrap();

    assert_eq!(check_in.await.unwrap(), StatusCode::OK);
    assert_eq!(deployment.server.wait_for_exit().await.code(), Some(0));
}
