use super::browser::ORGANISER_EMAIL;
use crate::support::TestApp;

#[tokio::test]
async fn an_emailed_code_deletes_the_account() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let page = app.enter_emailed_code(&app.open_browser(), "/delete-account", &user.email).await;

    page.assert_text("h1", "Your account is deleted");
    user.get("/me").await.assert_status_unauthorized();
}

#[tokio::test]
async fn a_wrong_code_keeps_the_account() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let browser = app.open_browser();
    let code_page = browser.submit_form_at("/delete-account", "form", &[("email", &user.email)]).await;

    browser.submit_form(&code_page, "form", &[("code", "12345")]).await;

    user.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn an_email_with_no_account_gets_the_same_result() {
    let app = TestApp::start().await;

    let page = app.enter_emailed_code(&app.open_browser(), "/delete-account", "jo@example.com").await;

    page.assert_text("h1", "Your account is deleted");
}

#[tokio::test]
async fn the_last_organiser_keeps_back_office_access() {
    let app = TestApp::start().await;
    let browser = app.sign_in_organiser().await;
    app.sign_in_as(ORGANISER_EMAIL).await;
    app.clock.advance_time(time::Duration::MINUTE);

    app.enter_emailed_code(&browser, "/delete-account", ORGANISER_EMAIL).await;

    browser.open_page("/admin").await.assert_text("h1", "Events");
}
