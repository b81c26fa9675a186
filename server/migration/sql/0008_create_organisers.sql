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

-- Holds an uploaded spreadsheet between its preview and its import.
CREATE TABLE organiser_uploads (
    id uuid PRIMARY KEY,
    event_id uuid REFERENCES events,
    kind text NOT NULL,
    file_name text NOT NULL,
    content bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- Removes case, accents and apostrophes. Letters with a stroke have no decomposition, so they are listed.
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(translate(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f]', '', 'g'), 'ĐđØøŁł''‘’ʼ', 'DdOoLl'));

-- Stored, because folding 100,000 rows for each search takes seconds. A scan of the stored text is fast
-- enough to need no index, and a check-in does not recompute it.
ALTER TABLE registrations ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (fold_search_text(first_name || ' ' || last_name || ' ' || company)) STORED;
