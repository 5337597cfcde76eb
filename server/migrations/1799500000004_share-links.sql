-- Up Migration
CREATE TABLE share_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  project_id uuid NOT NULL,
  -- Not hashed, because each of the maker's devices can send the link again.
  token text NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'changes_requested', 'revoked')),
  -- NULL once revoked, and while the project has nothing to show. It is only read whole, so it is
  -- json and not jsonb.
  snapshot json CHECK (snapshot IS NULL OR status <> 'revoked'),
  design_hash text CHECK ((design_hash IS NULL) = (snapshot IS NULL)),
  -- NULL follows the owner's default_unit.
  unit text CHECK (unit IN ('mm', 'cm', 'in')),
  last_response_status text CHECK (last_response_status IN ('approved', 'changes_requested')),
  client_comment text,
  responded_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id, project_id) REFERENCES projects ON DELETE CASCADE
);
CREATE INDEX ON share_links (owner_id, project_id);
CREATE UNIQUE INDEX ON share_links (owner_id, project_id) WHERE status <> 'revoked';

-- Down Migration
DROP TABLE share_links;
