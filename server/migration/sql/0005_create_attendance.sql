-- Hours are read from the session, so correcting a session corrects every record of it.
CREATE TABLE attendances (
    registration_id uuid NOT NULL REFERENCES registrations ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions,
    recorded_at timestamptz NOT NULL,
    -- A voided row stays, so that a scan uploaded later cannot restore the hours.
    voided_at timestamptz,
    -- Set when an organiser adds or voids the record.
    adjustment_reason text,
    PRIMARY KEY (registration_id, session_id)
);
CREATE INDEX ON attendances (session_id);
