CREATE DOMAIN policy_level AS text CHECK (VALUE IN ('theft', 'comprehensive'));

-- Cover belongs to (user_id, tracker_id), so it survives a re-pairing by the same owner and never passes to a buyer.
CREATE TABLE policies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tracker_id uuid NOT NULL REFERENCES trackers,
  level policy_level NOT NULL,
  valid_from date NOT NULL,
  -- Inclusive.
  valid_to date NOT NULL CHECK (valid_to > valid_from),
  -- price_cents is the amount to pay. The plan's price is price_cents + credit_cents.
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  credit_cents integer NOT NULL CHECK (credit_cents >= 0),
  currency text NOT NULL,
  -- Null while the policy is pending.
  paid_at timestamptz,
  -- Whether an upgrade has replaced the policy.
  upgraded boolean NOT NULL DEFAULT false CHECK (NOT upgraded OR paid_at IS NOT NULL),
  created_at timestamptz NOT NULL
);
CREATE INDEX policies_user_index ON policies (user_id, tracker_id);
CREATE UNIQUE INDEX policies_pending_index ON policies (user_id, tracker_id) WHERE paid_at IS NULL;

CREATE TABLE payments (
  -- Also the Idempotency-Key that the card processor receives.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  -- Null until the card processor has answered.
  gateway_payment_id text,
  -- When the settlePayments task last claimed the payment.
  polled_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX payments_policy_index ON payments (policy_id);
CREATE UNIQUE INDEX payments_single_charge_index ON payments (policy_id) WHERE status <> 'failed';
CREATE INDEX payments_pending_index ON payments (polled_at NULLS FIRST) WHERE status = 'pending';

CREATE TABLE cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bike_id uuid NOT NULL REFERENCES bikes ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('stolen', 'breakdown', 'theft_assist', 'accident')),
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'accepted', 'in_progress', 'resolved', 'closed')),
  outcome text CHECK (outcome IN ('recovered', 'not_recovered', 'withdrawn')),
  -- [{status, ts}], oldest first.
  status_history jsonb NOT NULL DEFAULT '[]',
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  notes text NOT NULL DEFAULT '' CHECK (length(notes) <= 2000),
  police_ref text CHECK (length(police_ref) BETWEEN 1 AND 100),
  callback_phone text CHECK (length(callback_phone) BETWEEN 1 AND 30),
  -- Copied from the policy that was in force at submission, because a case outlives its policy.
  policy_level policy_level NOT NULL,
  policy_paid_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (outcome IS NULL OR status = 'closed'),
  CHECK (kind <> 'stolen' OR status <> 'closed' OR outcome IS NOT NULL),
  CHECK (kind = 'stolen' OR outcome IS NULL OR outcome = 'withdrawn')
);
CREATE INDEX cases_bike_index ON cases (bike_id);
CREATE UNIQUE INDEX cases_open_kind_index ON cases (bike_id, kind) WHERE status <> 'closed';
CREATE INDEX cases_page_index ON cases (created_at, id);
CREATE INDEX cases_status_page_index ON cases (status, created_at, id);
-- Finds the stolen cases of every pairing of a tracker.
CREATE INDEX bikes_tracker_index ON bikes (tracker_id);

-- Outbox of the owner's status emails. A row is deleted once the mail server has accepted it.
CREATE TABLE case_emails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  payload jsonb NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL
);
CREATE INDEX case_emails_case_index ON case_emails (case_id, id);
CREATE INDEX case_emails_due_index ON case_emails (next_attempt_at);

-- Outbox of the partner's webhooks. case_id has no foreign key, because case.deleted outlives its case.
CREATE TABLE case_webhooks (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  case_id uuid NOT NULL,
  payload jsonb NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL
);
CREATE INDEX case_webhooks_case_index ON case_webhooks (case_id, id);
CREATE INDEX case_webhooks_due_index ON case_webhooks (next_attempt_at);
