use std::fs;

use cuspid_server::entities::{organiser, sponsor};
use cuspid_server::import::Kind;
use sea_orm::EntityTrait;
use tempfile::TempDir;

use super::Fixture;
use crate::images::create_transparent_png;
use crate::support::create_server_command;

struct CommandOutput {
    exit_code: i32,
    stdout: String,
    stderr: String,
}

/// Runs the binary in a directory that holds `valid.csv`, its `logo.png`, and `invalid.csv`.
async fn run_command(fixture: &Fixture, arguments: &str) -> CommandOutput {
    let directory = TempDir::new().unwrap();
    fs::write(directory.path().join("valid.csv"), "name,tier,logo,Paid\nAcacia,gold,logo.png,yes").unwrap();
    fs::write(directory.path().join("logo.png"), create_transparent_png(8, 8)).unwrap();
    fs::write(directory.path().join("invalid.csv"), "name,tier\nAcacia,gold\nBanksia,bronze").unwrap();
    let output = create_server_command(&fixture.app.database.url)
        .args(arguments.replace("SLUG", &fixture.event.slug).split(' '))
        .current_dir(directory.path())
        .output()
        .await
        .unwrap();
    CommandOutput {
        exit_code: output.status.code().unwrap(),
        stdout: String::from_utf8(output.stdout).unwrap(),
        stderr: String::from_utf8(output.stderr).unwrap(),
    }
}

#[tokio::test]
async fn import_saves_rows_and_prints_summary() {
    let fixture = Fixture::start().await;

    let output = run_command(&fixture, "import sponsors valid.csv --event SLUG").await;

    assert_eq!((output.exit_code, output.stderr.as_str()), (0, ""));
    assert_eq!(
        output.stdout,
        "ignored column: \"Paid\"\nsponsors: 1 created, 0 changed, 0 unchanged, 0 not in the file\n"
    );
    assert!(fixture.list_rows::<sponsor::Entity>().await[0].logo_key.is_some());
}

#[tokio::test]
async fn dry_run_lists_new_rows_and_saves_nothing() {
    let fixture = Fixture::start().await;

    let output = run_command(&fixture, "import sponsors valid.csv --event SLUG --dry-run").await;

    assert_eq!(output.exit_code, 0);
    assert!(output.stdout.starts_with("row 2: new: \"Acacia\"\n"), "{}", output.stdout);
    assert_eq!(fixture.list_rows::<sponsor::Entity>().await, []);
}

#[tokio::test]
async fn failure_exits_with_1_and_names_its_cause_on_stderr() {
    let fixture = Fixture::start().await;

    for (arguments, expected_cause) in [
        ("import sponsors invalid.csv --event SLUG", "row 3, column tier, value \"bronze\": Enter one of"),
        ("import sponsors invalid.csv --event SLUG --dry-run", "row 3, column tier"),
        ("import sponsors logo.png --event SLUG", "CSV UTF-8"),
        ("import staff valid.csv --event SLUG", "lacks required columns: email, role"),
        ("import sponsors absent.csv --event SLUG", "cannot read absent.csv"),
        ("import sponsors valid.csv", "is required for sponsors"),
        ("import events valid.csv --event SLUG", "--event does not apply"),
        ("export sponsors --event perth", "no event has the slug \"perth\""),
    ] {
        let output = run_command(&fixture, arguments).await;

        assert_eq!((output.exit_code, output.stdout.as_str()), (1, ""), "{arguments}");
        assert!(output.stderr.contains(expected_cause), "{}", output.stderr);
    }
}

#[tokio::test]
async fn export_prints_only_csv() {
    let fixture = Fixture::start().await;

    let output = run_command(&fixture, "export events").await;

    assert_eq!((output.exit_code, output.stdout), (0, fixture.export_csv(Kind::Events).await));
}

#[tokio::test]
async fn add_organiser_is_idempotent() {
    let fixture = Fixture::start().await;
    run_command(&fixture, "add-organiser Jo@Example.com").await;

    let output = run_command(&fixture, "add-organiser jo@example.com").await;

    let organisers = organiser::Entity::find().all(&fixture.app.state.db).await.unwrap();
    assert_eq!(output.exit_code, 0);
    assert_eq!(organisers.iter().map(|organiser| &organiser.email).collect::<Vec<_>>(), ["jo@example.com"]);
}

#[tokio::test]
async fn add_organiser_rejects_invalid_email() {
    let fixture = Fixture::start().await;

    let output = run_command(&fixture, "add-organiser jo").await;

    assert_eq!(output.exit_code, 2);
    assert!(output.stderr.contains("Enter an email address"), "{}", output.stderr);
}
