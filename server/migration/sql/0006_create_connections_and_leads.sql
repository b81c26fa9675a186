-- Connections and leads copy the shared details, which outlive the account that shared them.
CREATE TABLE leads (
    id uuid PRIMARY KEY,
    exhibitor_id uuid NOT NULL REFERENCES exhibitors,
    registration_id uuid REFERENCES registrations ON DELETE SET NULL,
    name text NOT NULL,
    company text NOT NULL,
    job_role text NOT NULL,
    email text NOT NULL,
    rating text CHECK (rating IN ('hot', 'warm', 'cold')),
    scanned_at timestamptz,
    contact_requested_at timestamptz,
    meeting_booked_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (exhibitor_id, registration_id)
);
CREATE INDEX ON leads (registration_id);

CREATE TABLE lead_notes (
    id uuid PRIMARY KEY,
    lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
    author_user_id uuid REFERENCES users ON DELETE SET NULL,
    note text NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (lead_id, author_user_id)
);
CREATE INDEX ON lead_notes (author_user_id);

CREATE TABLE connections (
    id uuid PRIMARY KEY,
    owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id uuid NOT NULL REFERENCES events,
    other_registration_id uuid REFERENCES registrations ON DELETE SET NULL,
    name text NOT NULL,
    company text NOT NULL,
    job_role text NOT NULL,
    email text NOT NULL,
    note text NOT NULL DEFAULT '',
    -- NULL unless the scan became a lead of the owner's exhibitor.
    lead_id uuid REFERENCES leads,
    -- Whether `note` is also the owner's note on that lead.
    is_note_shared boolean NOT NULL DEFAULT false CHECK (lead_id IS NOT NULL OR NOT is_note_shared),
    created_at timestamptz NOT NULL,
    UNIQUE (owner_user_id, other_registration_id)
);
CREATE INDEX ON connections (other_registration_id);
CREATE INDEX ON connections (lead_id);
