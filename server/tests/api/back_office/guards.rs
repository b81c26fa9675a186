//! Checks that apply to every route, driven by the router's own route list.

use axum::http::{Method, StatusCode};
use axum_test::TestRequest;
use cuspid_server::back_office::list_organiser_routes;

use super::browser::ORGANISER_EMAIL;
use super::fixtures::BackOffice;

/// `{id}` is a registration's, because only the desk loads its row before it reads the form.
async fn list_route_urls(office: &BackOffice) -> Vec<String> {
    let (_, registration) = office.app.register_attendee(&office.event).await;
    let fill_parameters = |path: String| {
        path.replace("{event_id}", &office.event.id.to_string())
            .replace("{id}", &registration.id.to_string())
            .replace("{kind}", "events")
            .replace("{*unknown}", "unknown")
    };
    list_organiser_routes().into_iter().map(|(path, _)| fill_parameters(path)).collect()
}

async fn assert_every_route_redirects_to_sign_in(
    office: &BackOffice,
    create_request: impl Fn(Method, &str) -> TestRequest,
) {
    for url in list_route_urls(office).await {
        for method in [Method::GET, Method::POST] {
            let response = create_request(method, &url).await;

            response.assert_status_see_other();
            assert!(response.header("location").as_bytes().starts_with(b"/admin/sign-in"), "{url}");
        }
    }
}

async fn assert_every_write_is_forbidden(office: &BackOffice, csrf_token: &str, fetch_site: &str) {
    for url in list_route_urls(office).await {
        let request =
            office.browser.create_request(Method::POST, &url).add_header("sec-fetch-site", fetch_site);
        let response = request.form(&[("csrfToken", csrf_token)]).await;

        let has_no_post_handler = response.text().contains("There is nothing at this address.");
        assert!(has_no_post_handler || response.status_code() == StatusCode::FORBIDDEN, "{url}");
    }
}

#[tokio::test]
async fn every_route_rejects_a_request_with_no_cookie() {
    let office = BackOffice::start().await;

    assert_every_route_redirects_to_sign_in(&office, |method, url| office.app.server.method(method, url))
        .await;
}

#[tokio::test]
async fn every_route_rejects_an_app_token_even_for_an_organisers_email() {
    let office = BackOffice::start().await;
    let token = office.app.sign_in_as(ORGANISER_EMAIL).await.token;

    assert_every_route_redirects_to_sign_in(&office, |method, url| {
        let request = office.app.server.method(method, url).authorization_bearer(&token);
        request.add_header("cookie", format!("cuspid_organiser={token}"))
    })
    .await;
}

#[tokio::test]
async fn every_write_rejects_an_empty_csrf_token() {
    let office = BackOffice::start().await;

    assert_every_write_is_forbidden(&office, "", "same-origin").await;
}

#[tokio::test]
async fn every_write_rejects_the_csrf_token_of_another_sign_in() {
    let office = BackOffice::start().await;
    office.app.add_organiser("other@example.com").await;
    let other_page =
        office.app.enter_emailed_code(&office.app.open_browser(), "/admin", "other@example.com").await;

    assert_every_write_is_forbidden(&office, &other_page.get_value("csrfToken"), "same-origin").await;
}

#[tokio::test]
async fn every_write_rejects_a_cross_site_request_with_a_valid_token() {
    let office = BackOffice::start().await;
    let csrf_token = office.open_page("").await.get_value("csrfToken");

    assert_every_write_is_forbidden(&office, &csrf_token, "cross-site").await;
}

#[tokio::test]
async fn public_forms_reject_a_cross_site_request() {
    let office = BackOffice::start().await;

    for url in ["/admin/sign-in", "/delete-account"] {
        let request = office.app.server.post(url).add_header("sec-fetch-site", "cross-site");

        request.form(&[("email", "jo@example.com")]).await.assert_status_forbidden();
    }
}

#[tokio::test]
async fn no_route_fails_on_a_form_with_missing_fields() {
    let office = BackOffice::start().await;
    let csrf_token = office.open_page("").await.get_value("csrfToken");

    for url in list_route_urls(&office).await.iter().filter(|url| *url != "/admin/sign-out") {
        let response =
            office.browser.create_request(Method::POST, url).form(&[("csrfToken", &csrf_token)]).await;

        assert!(!response.status_code().is_server_error(), "{url}");
    }
}

#[tokio::test]
async fn every_response_forbids_caching_and_foreign_content() {
    let office = BackOffice::start().await;

    for url in list_route_urls(&office).await {
        let response = office.browser.create_request(Method::GET, &url).await;

        response.assert_header("cache-control", "no-store");
        assert!(response.header("content-security-policy").as_bytes().starts_with(b"default-src 'self';"));
    }
}

#[tokio::test]
async fn a_malformed_address_shows_the_not_found_page() {
    let office = BackOffice::start().await;

    for subpath in
        ["/sessions/not-an-id", "/sessions?page=x", "/sessions?search=%00", "/publish", "/export/x"]
    {
        let page = office.open_page(subpath).await;

        assert_eq!(page.status, StatusCode::NOT_FOUND, "{subpath}");
        page.assert_text("h1", "Page not found");
    }
}

#[tokio::test]
async fn the_stylesheet_is_public_and_cacheable() {
    let office = BackOffice::start().await;
    let page = office.open_page("").await;

    let response = office.app.server.get(page.get_element("[rel=stylesheet]").attr("href").unwrap()).await;

    response.assert_status_ok();
    response.assert_header("cache-control", "public, max-age=31536000, immutable");
}
