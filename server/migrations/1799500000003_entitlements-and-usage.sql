-- Up Migration

-- One row per subscription. A user's entitlement is their row that expires last.
CREATE TABLE entitlements (
  purchase_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text,
  expires_at timestamptz NOT NULL,
  in_trial boolean NOT NULL
);
CREATE INDEX ON entitlements (user_id);

CREATE TABLE usage_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('paramEdit', 'optimizeRun')),
  month text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON usage_events (user_id, month);

-- Down Migration
DROP TABLE usage_events, entitlements;
