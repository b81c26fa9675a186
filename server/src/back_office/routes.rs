//! The routes that only an organiser may use.

use axum::extract::DefaultBodyLimit;
use axum::response::Redirect;
use axum::routing::{MethodRouter, get, post};

use super::pages::content::{ContentForm, deletion, editor, exhibitors, sessions, speakers, sponsors};
use super::pages::registrations::{actions, detail, exports, forms, list};
use super::pages::{dashboard, events, import, lockouts, organisers, poster, sign_in, staff, voting};
use super::response::show_not_found;
use crate::services::content_editing::{ExhibitorInput, SessionInput, SpeakerInput, SponsorInput};
use crate::services::images::MAX_IMAGE_BYTES;
use crate::state::AppState;

type Route = (String, MethodRouter<AppState>);

const EVENT_PATH: &str = "/admin/events/{event_id}";
/// Above the limit on a file, so that a form with an oversized file returns with its other fields intact.
const UPLOAD_BODY_LIMIT: DefaultBodyLimit = DefaultBodyLimit::max(2 * MAX_IMAGE_BYTES);

/// Public so that tests check the guards of every route.
pub fn list_organiser_routes() -> Vec<Route> {
    let groups = [
        list_top_level_routes(),
        list_event_routes(),
        list_desk_routes(),
        list_import_routes("/admin/events"),
        list_import_routes(EVENT_PATH),
        list_editor_routes::<SessionInput>(),
        list_editor_routes::<SpeakerInput>(),
        list_editor_routes::<ExhibitorInput>(),
        list_editor_routes::<SponsorInput>(),
    ];
    groups.into_iter().flatten().collect()
}

fn list_top_level_routes() -> Vec<Route> {
    let redirect_to_events = || async { Redirect::to("/admin/events") };
    let routes = [
        ("", get(redirect_to_events)),
        ("/", get(redirect_to_events)),
        ("/events", get(events::list::show_list)),
        ("/events/new", get(events::settings::show_new_form).post(events::settings::create_event)),
        ("/templates/{kind}", get(import::download_template)),
        ("/organisers", get(organisers::show_list).post(organisers::add_organiser)),
        ("/organisers/remove", post(organisers::remove_organiser)),
        ("/lockouts", get(lockouts::show_form).post(lockouts::clear_lockout)),
        ("/sign-out", post(sign_in::sign_out_organiser)),
        ("/{*unknown}", get(show_not_found)),
    ];
    add_prefix("/admin", routes)
}

fn list_event_routes() -> Vec<Route> {
    let routes = [
        ("", get(events::redirect_to_dashboard)),
        ("/dashboard", get(dashboard::show_dashboard)),
        ("/settings", get(events::settings::show_edit_form).post(events::settings::update_event)),
        ("/publish", post(events::publish_event)),
        ("/unpublish", post(events::unpublish_event)),
        ("/sessions", get(sessions::show_list)),
        ("/sessions/{id}/cancel", post(sessions::cancel_session)),
        ("/speakers", get(speakers::show_list)),
        ("/exhibitors", get(exhibitors::show_list)),
        ("/exhibitors/{id}/withdraw", post(exhibitors::withdraw_exhibitor)),
        ("/sponsors", get(sponsors::show_list)),
        ("/staff", get(staff::show_list).post(staff::grant_role)),
        ("/staff/revoke", post(staff::revoke_role)),
        ("/poster", get(poster::show_poster)),
        ("/poster/rotate-code", post(poster::rotate_code)),
        ("/demand", get(dashboard::show_demand)),
        ("/voting", get(voting::show_tallies)),
        ("/voting/publish", post(voting::publish_winners)),
    ];
    add_prefix(EVENT_PATH, routes)
}

fn list_desk_routes() -> Vec<Route> {
    let routes = [
        ("/registrations", get(list::show_list)),
        ("/registrations/new", get(forms::show_walk_in_form).post(forms::register_walk_in)),
        ("/registrations/{id}", get(detail::show_registration).post(actions::add_attendance)),
        ("/registrations/{id}/edit", get(forms::show_edit_form).post(forms::correct_details)),
        ("/registrations/{id}/check-in", post(actions::check_in_attendee)),
        ("/registrations/{id}/cancel", post(actions::cancel_registration)),
        ("/registrations/{id}/reinstate", post(actions::reinstate_registration)),
        ("/registrations/{id}/reissue-badge", post(actions::reissue_badge)),
        ("/registrations/{id}/clear-lockout", post(actions::clear_lockout)),
        ("/registrations/{id}/void-attendance", post(actions::void_attendance)),
        ("/export/registrations", get(exports::export_registrations)),
        ("/export/attendance", get(exports::export_attendance)),
    ];
    add_prefix(EVENT_PATH, routes)
}

fn list_import_routes(prefix: &str) -> Vec<Route> {
    let routes = [
        (
            "/import",
            get(import::upload::show_form).post(import::upload::upload_file).layer(UPLOAD_BODY_LIMIT),
        ),
        ("/import/{id}", get(import::preview::show_preview).post(import::preview::apply_import)),
        ("/export/{kind}", get(import::export_list)),
    ];
    add_prefix(prefix, routes)
}

fn list_editor_routes<I: ContentForm>() -> Vec<Route> {
    let routes = [
        ("/new", get(editor::show_new_form::<I>).post(editor::create_row::<I>).layer(UPLOAD_BODY_LIMIT)),
        ("/{id}", get(editor::show_edit_form::<I>).post(editor::update_row::<I>).layer(UPLOAD_BODY_LIMIT)),
        ("/{id}/delete", post(deletion::delete_row::<I>)),
    ];
    add_prefix(&format!("{EVENT_PATH}{}", I::LIST_PATH), routes)
}

fn add_prefix(
    prefix: &str,
    routes: impl IntoIterator<Item = (&'static str, MethodRouter<AppState>)>,
) -> Vec<Route> {
    routes.into_iter().map(|(path, handlers)| (format!("{prefix}{path}"), handlers)).collect()
}
