CREATE TABLE starred_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, session_id)
);
CREATE INDEX ON starred_sessions (session_id);

CREATE TABLE preferred_exhibitors (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exhibitor_id uuid NOT NULL REFERENCES exhibitors ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, exhibitor_id)
);
CREATE INDEX ON preferred_exhibitors (exhibitor_id);

CREATE TABLE votes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id uuid NOT NULL REFERENCES events,
    booth_size text NOT NULL CHECK (booth_size IN ('small', 'medium', 'large')),
    exhibitor_id uuid NOT NULL REFERENCES exhibitors,
    cast_at timestamptz NOT NULL,
    UNIQUE (user_id, event_id, booth_size)
);
CREATE INDEX ON votes (exhibitor_id);
