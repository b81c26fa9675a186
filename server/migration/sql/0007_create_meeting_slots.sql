-- Lets the exclusion constraint compare UUIDs.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE meeting_slots (
    id uuid PRIMARY KEY,
    exhibitor_id uuid NOT NULL REFERENCES exhibitors ON DELETE CASCADE,
    publisher_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    booked_registration_id uuid REFERENCES registrations ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    EXCLUDE USING gist (publisher_user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON meeting_slots (exhibitor_id, starts_at);
CREATE INDEX ON meeting_slots (publisher_user_id);
CREATE INDEX ON meeting_slots (booked_registration_id);
