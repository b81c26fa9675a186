//! Content changes made as an organiser makes them, so that each has a revision and is announced.

use cuspid_server::entities::enums::SponsorTier;
use cuspid_server::entities::{event, session, speaker, sponsor};
use cuspid_server::services::content_editing::{self, SessionInput, SpeakerInput, SponsorInput};
use time::Duration;

use super::TestApp;

pub async fn edit_session(
    app: &TestApp,
    session: &session::Model,
    edit_fields: impl FnOnce(&mut SessionInput),
) -> session::Model {
    let mut input = SessionInput::from(session.clone());
    edit_fields(&mut input);
    let now = app.state.clock.now();
    content_editing::update_content(&app.state.db, session.event_id, session.id, session.revision, input, now)
        .await
        .unwrap()
}

pub async fn postpone_session(app: &TestApp, session: &session::Model, delay: Duration) -> session::Model {
    edit_session(app, session, |input| {
        input.starts_at += delay;
        input.ends_at += delay;
    })
    .await
}

pub async fn change_room(app: &TestApp, session: &session::Model, room: &str) -> session::Model {
    edit_session(app, session, |input| input.room = room.to_owned()).await
}

pub async fn delete_session(app: &TestApp, session: &session::Model) {
    let now = app.state.clock.now();
    content_editing::delete_session(&app.state.db, session.event_id, session.id, now).await.unwrap();
}

pub async fn add_speaker(app: &TestApp, event: &event::Model) -> speaker::Model {
    let input = SpeakerInput {
        name: "Dr Mei Tan".to_owned(),
        title: "Prosthodontist".to_owned(),
        bio: String::new(),
        expertise: Vec::new(),
        photo_key: None,
    };
    content_editing::create_content(&app.state.db, event.id, input, app.state.clock.now()).await.unwrap()
}

pub async fn add_sponsor(app: &TestApp, event: &event::Model) -> sponsor::Model {
    let input = SponsorInput {
        name: "Banksia Dental Supply".to_owned(),
        tier: SponsorTier::Gold,
        blurb: String::new(),
        logo_key: None,
        exhibitor_id: None,
    };
    content_editing::create_content(&app.state.db, event.id, input, app.state.clock.now()).await.unwrap()
}

pub async fn unpublish_event(app: &TestApp, event: &event::Model) {
    content_editing::set_event_published(&app.state.db, event.id, false, app.state.clock.now())
        .await
        .unwrap();
}
