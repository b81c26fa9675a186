CREATE TABLE registrations (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    first_name text NOT NULL CHECK (first_name <> ''),
    last_name text NOT NULL CHECK (last_name <> ''),
    job_role text NOT NULL
        CHECK (job_role IN ('dentist', 'hygienist', 'practiceManager', 'technician', 'student', 'industry', 'other')),
    company text NOT NULL,
    state text NOT NULL CHECK (state IN ('ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA')),
    mobile text NOT NULL CHECK (mobile ~ '^\+614[0-9]{8}$'),
    cpd_number text,
    badge_token text NOT NULL UNIQUE,
    badge_code text NOT NULL UNIQUE,
    status text NOT NULL CHECK (status IN ('registered', 'cancelled', 'checkedIn')),
    checked_in_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (user_id, event_id),
    CHECK ((status = 'checkedIn') = (checked_in_at IS NOT NULL))
);
CREATE INDEX ON registrations (event_id, updated_at);
-- For an event that is absent from the statistics, the planner expects one row, and scans the whole event
-- instead of using a unique index. By default, statistics are refreshed only after 10% of the rows change.
ALTER TABLE registrations SET (autovacuum_analyze_scale_factor = 0, autovacuum_analyze_threshold = 200);

-- Tells a kiosk that fetches only changed roster rows that an account deletion removed a registration.
CREATE TABLE deleted_registrations (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    deleted_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_registrations (event_id, deleted_at);
