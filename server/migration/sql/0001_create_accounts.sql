CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    reminder_lead_minutes integer NOT NULL DEFAULT 10 CHECK (reminder_lead_minutes IN (5, 10, 15, 30)),
    created_at timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    CHECK ((push_token IS NULL) = (push_platform IS NULL))
);
CREATE INDEX ON auth_sessions (user_id);

-- One row per email holds the current code and the history that the limits need,
-- so one row lock serialises all requests and attempts for that email.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    request_times timestamptz[] NOT NULL DEFAULT '{}',
    failure_times timestamptz[] NOT NULL DEFAULT '{}'
);

CREATE TABLE rate_limit_counters (
    key text PRIMARY KEY,
    hit_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);
