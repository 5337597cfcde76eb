-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  default_unit text NOT NULL CHECK (default_unit IN ('mm', 'cm', 'in')),
  sign_in_method text NOT NULL CHECK (sign_in_method IN ('password', 'apple', 'google')),
  password_hash text CHECK ((password_hash IS NOT NULL) = (sign_in_method = 'password')),
  provider_subject text CHECK ((provider_subject IS NULL) = (sign_in_method = 'password')),
  -- The last number given to a change of this user's projects.
  change_seq bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (sign_in_method, provider_subject)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE rate_limits, password_resets, sessions, users;
