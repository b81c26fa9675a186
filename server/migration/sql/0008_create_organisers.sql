CREATE TABLE organisers (
    email text PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- A browser signed in to the back office. Only the browser's cookie holds the token itself.
CREATE TABLE organiser_auth_sessions (
    token_hash bytea PRIMARY KEY,
    email text NOT NULL REFERENCES organisers ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
