use cuspid_server::database::require_current_schema;
use sea_orm::{ConnectionTrait, Database, TransactionTrait};

use crate::support::{TestDatabase, await_with_timeout, create_server_command};

#[tokio::test]
async fn two_instances_migrate_empty_database_at_once() {
    let database = TestDatabase::create_empty().await;
    let db = Database::connect(&database.url).await.unwrap();
    // The first migration creates this schema, so neither process can finish before both have started.
    let blocking_transaction = db.begin().await.unwrap();
    blocking_transaction.execute_unprepared("CREATE SCHEMA apalis").await.unwrap();
    let spawn_migration = || create_server_command(&database.url).arg("migrate").spawn().unwrap();

    let processes = [spawn_migration(), spawn_migration()];
    database.wait_for_blocked_statements(2).await;
    blocking_transaction.rollback().await.unwrap();

    for mut process in processes {
        assert!(await_with_timeout("migrate exits", process.wait()).await.unwrap().success());
    }
    require_current_schema(&db).await.unwrap();
}

#[tokio::test]
async fn serve_rejects_unmigrated_database() {
    let database = TestDatabase::create_empty().await;
    let mut command = create_server_command(&database.url);
    command.args(["serve", "--bind-address=127.0.0.1:0", "--smtp-url=smtp://127.0.0.1:0"]);
    command.args(["--mail-from=cuspid@example.com", "--jwt-secret=test-secret-of-at-least-32-bytes"]);

    let output = await_with_timeout("serve exits", command.output()).await.unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8(output.stderr).unwrap().contains("run `cuspid-server migrate`"));
}
