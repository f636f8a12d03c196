import { sqlMigration } from './sql-migration';

export const payments = sqlMigration(
  'Payments1799280000009',
  `
  CREATE TABLE cards (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    method_id text NOT NULL,
    label text NOT NULL,
    expiry_month int,
    expiry_year int,
    is_default boolean NOT NULL DEFAULT false,
    removed_at timestamptz
  );
  CREATE INDEX ON cards (owner_id);
  CREATE UNIQUE INDEX ON cards (owner_id, method_id) WHERE removed_at IS NULL;
  CREATE UNIQUE INDEX ON cards (owner_id) WHERE is_default;

  CREATE TABLE card_setups (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'saved', 'failed')),
    card_id uuid,
    reason text,
    created_at timestamptz NOT NULL,
    check_at timestamptz,
    prompts int NOT NULL DEFAULT 0
  );
  CREATE INDEX ON card_setups (owner_id);
  CREATE INDEX ON card_setups (check_at) WHERE check_at IS NOT NULL;

  CREATE TABLE provider_erasures (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('method', 'customer')),
    provider_id text NOT NULL,
    erase_at timestamptz NOT NULL
  );
  CREATE INDEX ON provider_erasures (erase_at);

  -- No card_id below is a foreign key: cards are erased with their owner, and money records stay.
  CREATE TABLE payment_orders (
    id uuid PRIMARY KEY,
    payer_id uuid NOT NULL REFERENCES users,
    card_id uuid,
    state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'attempting', 'failed', 'authorised')),
    attempt int NOT NULL DEFAULT 0,
    reason text
  );

  CREATE TABLE charges (
    id uuid PRIMARY KEY,
    reference uuid NOT NULL UNIQUE,
    order_id uuid NOT NULL REFERENCES payment_orders ON UPDATE CASCADE,
    payer_id uuid NOT NULL REFERENCES users,
    payee_id uuid REFERENCES users,
    care_type text NOT NULL,
    time_zone text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    amount int NOT NULL CHECK (amount > 0),
    due_amount int CHECK (due_amount BETWEEN 0 AND amount),
    disputed boolean NOT NULL DEFAULT false,
    given_up boolean NOT NULL DEFAULT false,
    status text NOT NULL DEFAULT 'scheduled'
      CHECK (status IN ('scheduled', 'authorised', 'captured', 'refunded', 'failed', 'voided')),
    secured boolean NOT NULL DEFAULT false,
    captured_amount int NOT NULL DEFAULT 0,
    refunded_amount int NOT NULL DEFAULT 0 CHECK (refunded_amount BETWEEN 0 AND captured_amount),
    lost_amount int NOT NULL DEFAULT 0 CHECK (lost_amount >= 0),
    owed_amount int NOT NULL DEFAULT 0 CHECK (owed_amount >= 0),
    chargeback_open boolean NOT NULL DEFAULT false,
    payout_due_at timestamptz,
    matured boolean NOT NULL DEFAULT false,
    activity_at timestamptz,
    review_at timestamptz
  );
  CREATE INDEX ON charges (order_id, starts_at);
  CREATE INDEX ON charges (payer_id, starts_at, id);
  CREATE INDEX ON charges (payer_id, starts_at) WHERE status = 'failed';
  CREATE INDEX ON charges (payee_id, starts_at, id) WHERE due_amount IS NULL;
  CREATE INDEX ON charges (payee_id, starts_at, id) WHERE due_amount > 0 OR captured_amount > 0;
  CREATE INDEX ON charges (review_at) WHERE review_at IS NOT NULL;

  CREATE TABLE holds (
    id uuid PRIMARY KEY,
    charge_id uuid NOT NULL REFERENCES charges,
    card_id uuid,
    purpose text NOT NULL CHECK (purpose IN ('confirmation', 'ahead', 'fresh', 'debt')),
    position int NOT NULL,
    attempt int NOT NULL,
    amount int NOT NULL CHECK (amount > 0),
    state text NOT NULL CHECK (state IN ('unsent', 'sent', 'challenged', 'held', 'captured',
      'declined', 'capture_failed', 'lapsed', 'released')),
    wanted text NOT NULL CHECK (wanted IN ('hold', 'capture', 'release')),
    capture_amount int NOT NULL DEFAULT 0,
    refunded_elsewhere int NOT NULL DEFAULT 0,
    chargebacks jsonb NOT NULL DEFAULT '[]',
    reason text,
    challenge_url text,
    created_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    check_at timestamptz,
    prompts int NOT NULL DEFAULT 0,
    UNIQUE (charge_id, position)
  );
  CREATE UNIQUE INDEX one_capture_per_charge ON holds (charge_id)
    WHERE wanted = 'capture' AND state IN ('held', 'captured');
  CREATE INDEX ON holds (check_at) WHERE check_at IS NOT NULL;

  CREATE TABLE refunds (
    id uuid PRIMARY KEY,
    charge_id uuid NOT NULL REFERENCES charges,
    hold_id uuid NOT NULL REFERENCES holds,
    amount int NOT NULL CHECK (amount > 0),
    state text NOT NULL CHECK (state IN ('waiting', 'done', 'failed', 'replaced')),
    created_at timestamptz NOT NULL,
    check_at timestamptz,
    prompts int NOT NULL DEFAULT 0
  );
  CREATE INDEX ON refunds (charge_id);
  CREATE INDEX ON refunds (check_at) WHERE check_at IS NOT NULL;

  CREATE TABLE charge_moments (
    id uuid PRIMARY KEY,
    charge_id uuid NOT NULL REFERENCES charges,
    kind text NOT NULL,
    at timestamptz NOT NULL,
    amount int,
    card_id uuid,
    reason text,
    request_id uuid,
    UNIQUE (charge_id, request_id)
  );

  CREATE TABLE payout_accounts (
    id uuid PRIMARY KEY REFERENCES users,
    method_id text,
    last4 text,
    failing boolean NOT NULL DEFAULT false,
    link_digest text UNIQUE,
    link_expires_at timestamptz,
    pay_out_at timestamptz,
    status text NOT NULL GENERATED ALWAYS AS (CASE
      WHEN method_id IS NOT NULL AND NOT failing THEN 'active'
      WHEN method_id IS NOT NULL OR link_expires_at IS NOT NULL THEN 'pending'
      ELSE 'none' END) STORED
  );
  CREATE INDEX ON payout_accounts (link_expires_at) WHERE link_expires_at IS NOT NULL;
  CREATE INDEX ON payout_accounts (pay_out_at) WHERE pay_out_at IS NOT NULL;

  CREATE TABLE payouts (
    id uuid PRIMARY KEY,
    payee_id uuid NOT NULL REFERENCES users,
    method_id text,
    last4 text,
    amount int NOT NULL CHECK (amount > 0),
    state text NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'done', 'failed')),
    created_at timestamptz NOT NULL,
    check_at timestamptz,
    prompts int NOT NULL DEFAULT 0
  );
  CREATE INDEX ON payouts (payee_id, created_at, id);
  CREATE INDEX ON payouts (check_at) WHERE check_at IS NOT NULL;

  CREATE TABLE money_concerns (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    since timestamptz NOT NULL,
    member_id uuid NOT NULL REFERENCES users,
    charge_id uuid REFERENCES charges,
    provider_id text,
    amount int NOT NULL,
    detail text NOT NULL,
    UNIQUE (subject_id, kind)
  );
  CREATE INDEX ON money_concerns (since, id);
  CREATE INDEX ON money_concerns (kind, since, id);

  CREATE TABLE fixed_currency (code text PRIMARY KEY);
  CREATE UNIQUE INDEX only_one_currency ON fixed_currency ((true));

  -- A debit is above zero and a credit below.
  CREATE TABLE ledger_lines (
    entry_id uuid NOT NULL,
    line smallint NOT NULL,
    at timestamptz NOT NULL,
    kind text NOT NULL,
    charge_id uuid REFERENCES charges,
    payout_id uuid REFERENCES payouts,
    account text NOT NULL,
    member_id uuid,
    amount int NOT NULL CHECK (amount <> 0),
    PRIMARY KEY (at, entry_id, line)
  );
  CREATE INDEX ON ledger_lines (member_id, account) INCLUDE (amount) WHERE member_id IS NOT NULL;

  CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    RAISE EXCEPTION 'The ledger is append-only';
  END $$;
  CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_lines
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();

  CREATE FUNCTION refuse_unbalanced_entry() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    IF (SELECT sum(amount) FROM ledger_lines WHERE at = NEW.at AND entry_id = NEW.entry_id) <> 0 THEN
      RAISE EXCEPTION 'Ledger entry % does not balance', NEW.entry_id;
    END IF;
    RETURN NULL;
  END $$;
  CREATE CONSTRAINT TRIGGER ledger_balances AFTER INSERT ON ledger_lines
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refuse_unbalanced_entry();
  `
);
