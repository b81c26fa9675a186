CREATE TABLE organisers (
    email text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
