use axum::http::{Method, StatusCode};
use cuspid_server::services::organisers::auth_sessions::IDLE_TIMEOUT;
use time::Duration;

use super::browser::ORGANISER_EMAIL;
use crate::support::TestApp;

async fn get_sign_in_cookie(app: &TestApp) -> String {
    app.add_organiser(ORGANISER_EMAIL).await;
    app.server.post("/admin/sign-in").form(&[("email", ORGANISER_EMAIL)]).await;
    let code = app.mailer.get_last_code();
    let response =
        app.server.post("/admin/sign-in").form(&[("email", ORGANISER_EMAIL), ("code", &code)]).await;
    response.header("set-cookie").to_str().unwrap().to_owned()
}

#[tokio::test]
async fn sign_in_returns_to_the_requested_page() {
    let app = TestApp::start().await;
    app.add_organiser(ORGANISER_EMAIL).await;

    let page =
        app.enter_emailed_code(&app.open_browser(), "/admin/organisers", " Organiser@Example.COM ").await;

    page.assert_text("h1", "Organisers");
}

#[tokio::test]
async fn sign_in_never_redirects_outside_the_back_office() {
    let app = TestApp::start().await;
    app.add_organiser(ORGANISER_EMAIL).await;

    let page = app
        .enter_emailed_code(&app.open_browser(), "/admin/sign-in?next=/admin/../health", ORGANISER_EMAIL)
        .await;

    assert_eq!(page.url, "/admin/events");
}

#[tokio::test]
async fn a_code_request_gives_the_same_page_for_a_non_organiser() {
    let app = TestApp::start().await;
    app.add_organiser(ORGANISER_EMAIL).await;

    let known = app.server.post("/admin/sign-in").form(&[("email", ORGANISER_EMAIL)]).await;
    let unknown = app.server.post("/admin/sign-in").form(&[("email", "jo@example.com")]).await;

    assert_eq!(unknown.status_code(), known.status_code());
    assert_eq!(unknown.text().replace("jo@example.com", ORGANISER_EMAIL), known.text());
}

#[tokio::test]
async fn a_correct_code_does_not_sign_in_a_non_organiser() {
    let app = TestApp::start().await;
    let browser = app.open_browser();

    let page = app.enter_emailed_code(&browser, "/admin", "jo@example.com").await;

    assert_eq!(page.status, StatusCode::FORBIDDEN);
    assert_eq!(browser.open_page("/admin").await.url, "/admin/sign-in");
}

#[tokio::test]
async fn a_wrong_code_shows_an_error_beside_the_field() {
    let app = TestApp::start().await;
    app.add_organiser(ORGANISER_EMAIL).await;
    let browser = app.open_browser();
    let code_page = browser.submit_form_at("/admin", "form", &[("email", ORGANISER_EMAIL)]).await;

    let page = browser.submit_form(&code_page, "form", &[("code", "12345")]).await;

    page.assert_text("#code-description", "That code is not right");
}

#[tokio::test]
async fn a_repeated_code_request_still_offers_the_code_field() {
    let app = TestApp::start().await;
    let browser = app.open_browser();
    browser.submit_form_at("/admin", "form", &[("email", ORGANISER_EMAIL)]).await;

    let page = browser.submit_form_at("/admin", "form", &[("email", ORGANISER_EMAIL)]).await;

    assert_eq!(page.status, StatusCode::TOO_MANY_REQUESTS);
    assert!(page.has_element("#code"));
}

#[tokio::test]
async fn a_mail_failure_keeps_the_typed_email() {
    let app = TestApp::start().await;
    app.mailer.set_failing(true);

    let page = app.open_browser().submit_form_at("/admin", "form", &[("email", ORGANISER_EMAIL)]).await;

    page.assert_text("[role=alert]", "We could not send your code");
    assert_eq!(page.get_value("email"), ORGANISER_EMAIL);
}

#[tokio::test]
async fn the_cookie_is_http_only_and_same_site() {
    let cookie = get_sign_in_cookie(&TestApp::start().await).await;

    assert!(cookie.ends_with("; HttpOnly; SameSite=Lax; Path=/admin"), "{cookie}");
}

#[tokio::test]
async fn the_cookie_is_secure_when_the_public_url_is_https() {
    let app = TestApp::builder().with_flag("--public-url=https://cuspid.example.com").start().await;

    assert!(get_sign_in_cookie(&app).await.contains("; Secure"));
}

#[tokio::test]
async fn sign_out_revokes_a_copy_of_the_cookie() {
    let app = TestApp::start().await;
    let browser = app.sign_in_organiser().await;
    let request_with_old_cookie = browser.create_request(Method::GET, "/admin");

    browser.submit_form_at("/admin", "form.account", &[]).await;

    request_with_old_cookie.await.assert_header("location", "/admin/sign-in");
}

#[tokio::test]
async fn an_idle_sign_in_expires() {
    let app = TestApp::start().await;
    let browser = app.sign_in_organiser().await;

    app.clock.advance_time(IDLE_TIMEOUT);

    assert_eq!(browser.open_page("/admin").await.url, "/admin/sign-in");
}

#[tokio::test]
async fn a_request_postpones_the_expiry() {
    let app = TestApp::start().await;
    let browser = app.sign_in_organiser().await;
    app.clock.advance_time(IDLE_TIMEOUT - Duration::HOUR);

    browser.open_page("/admin").await;
    app.clock.advance_time(Duration::hours(2));

    assert_eq!(browser.open_page("/admin").await.url, "/admin/events");
}
