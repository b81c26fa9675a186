CREATE TABLE events (
    id uuid PRIMARY KEY,
    slug text NOT NULL UNIQUE,
    name text NOT NULL,
    city text NOT NULL CHECK (city IN ('Sydney', 'Melbourne', 'Brisbane')),
    venue_name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    timezone text NOT NULL,
    venue_lat double precision NOT NULL CHECK (venue_lat BETWEEN -90 AND 90),
    venue_lng double precision NOT NULL CHECK (venue_lng BETWEEN -180 AND 180),
    geofence_meters integer NOT NULL CHECK (geofence_meters > 0),
    voting_opens_at timestamptz NOT NULL,
    voting_closes_at timestamptz NOT NULL CHECK (voting_closes_at > voting_opens_at),
    -- NULL until an organiser publishes the voting result.
    winning_exhibitor_ids uuid[],
    check_in_code text NOT NULL,
    cpd_provider text NOT NULL DEFAULT '',
    is_published boolean NOT NULL,
    -- Counts changes to this row and to the event's content. Content rows store the value of their last change.
    revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE speakers (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    external_id text,
    name text NOT NULL,
    title text NOT NULL DEFAULT '',
    bio text NOT NULL DEFAULT '',
    expertise text[] NOT NULL DEFAULT '{}',
    photo_key text,
    revision bigint NOT NULL,
    UNIQUE (event_id, external_id)
);
CREATE INDEX ON speakers (event_id, revision);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    external_id text,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    stream text NOT NULL DEFAULT 'General' CHECK (stream IN ('CPD', 'Business', 'General')),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    room text NOT NULL DEFAULT '',
    -- Multiples of 0.25 are exact in binary floating point, and so are their sums.
    cpd_hours double precision NOT NULL DEFAULT 0
        CHECK (cpd_hours BETWEEN 0 AND 8 AND cpd_hours * 4 = trunc(cpd_hours * 4)),
    cpd_category text CHECK (cpd_category IN ('scientific', 'nonScientific')),
    speaker_ids uuid[] NOT NULL DEFAULT '{}',
    capacity integer CHECK (capacity > 0),
    status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled')),
    previous_starts_at timestamptz,
    previous_room text,
    revision bigint NOT NULL,
    UNIQUE (event_id, external_id)
);
CREATE INDEX ON sessions (event_id, revision);

CREATE TABLE exhibitors (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    external_id text,
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    categories text[] NOT NULL DEFAULT '{}',
    booth_number text NOT NULL,
    booth_size text NOT NULL CHECK (booth_size IN ('small', 'medium', 'large')),
    products text[] NOT NULL DEFAULT '{}',
    logo_key text,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'withdrawn')),
    revision bigint NOT NULL,
    UNIQUE (event_id, external_id)
);
CREATE INDEX ON exhibitors (event_id, revision);

CREATE TABLE sponsors (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    external_id text,
    name text NOT NULL,
    tier text NOT NULL CHECK (tier IN ('platinum', 'gold', 'silver')),
    blurb text NOT NULL DEFAULT '',
    logo_key text,
    exhibitor_id uuid REFERENCES exhibitors,
    revision bigint NOT NULL,
    UNIQUE (event_id, external_id)
);
CREATE INDEX ON sponsors (event_id, revision);

-- `id` is the id of the deleted session, speaker, exhibitor or sponsor.
CREATE TABLE tombstones (
    id uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events,
    revision bigint NOT NULL
);
CREATE INDEX ON tombstones (event_id, revision);

-- Keyed by email because a role can be granted before its holder first signs in.
CREATE TABLE staff_roles (
    email text NOT NULL,
    event_id uuid NOT NULL REFERENCES events,
    role text NOT NULL CHECK (role IN ('kioskStaff', 'exhibitorStaff')),
    exhibitor_id uuid REFERENCES exhibitors ON DELETE CASCADE,
    PRIMARY KEY (email, event_id),
    CHECK ((role = 'exhibitorStaff') = (exhibitor_id IS NOT NULL))
);
CREATE INDEX ON staff_roles (event_id);
