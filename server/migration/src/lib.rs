//! Database schema. A released migration never changes; append a new one instead.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

struct SqlMigration {
    name: &'static str,
    sql: &'static str,
}

impl MigrationName for SqlMigration {
    fn name(&self) -> &str {
        self.name
    }
}

#[async_trait::async_trait]
impl MigrationTrait for SqlMigration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.get_connection().execute_unprepared(self.sql).await?;
        Ok(())
    }
}

/// Embeds `sql/<name>.sql` as the migration `name`.
macro_rules! include_migration {
    ($name:literal) => {
        Box::new(SqlMigration { name: $name, sql: include_str!(concat!("../sql/", $name, ".sql")) })
    };
}

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            include_migration!("0001_create_accounts"),
            include_migration!("0002_create_content"),
            include_migration!("0003_create_registrations"),
            include_migration!("0004_create_preferences_and_votes"),
            include_migration!("0005_create_attendance"),
            include_migration!("0006_create_connections_and_leads"),
            include_migration!("0007_create_meeting_slots"),
            include_migration!("0008_create_organisers"),
        ]
    }
}
