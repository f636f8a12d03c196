import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MovableClock } from '../clock';
import type { Bank, BankTransfer } from './payout-records';
import type { TestCard } from './test-cards';

export interface Dated {
  /** From `Books.stamp`. Older books have none. */
  createdAt?: number;
}

export interface Customer extends Dated {
  id: string;
  name?: string;
  email?: string;
  erased: boolean;
}

export interface Method {
  id: string;
  customerId: string;
  deleted: boolean;
  card?: { kind: TestCard; month: string; year: string };
  bank?: Bank;
}

interface Failure {
  code: string;
  message: string;
}

export interface Transfer extends Dated {
  id: string;
  amount: number;
  status: string;
  failure?: Failure;
}

export interface Dispute extends Transfer {
  stage: string;
}

export interface Payment extends Transfer {
  customerId: string;
  currency: string;
  reference?: string;
  returnUrl?: string;
  methodId?: string;
  captured: number;
  cancellationReason?: string;
  /** What it becomes once the processor stops processing. */
  afterProcessing?: Partial<Payment>;
  lapsesAt: number;
  /** What Hyperswitch says of a hold that the bank has dropped, since it is never told. */
  shownAs?: string;
  page?: { closesAt: number; offersWallets: boolean };
  refunds: Transfer[];
  disputes: Dispute[];
}

/** Records by id, each change appended to a file from which a restart reads them back. */
class Book<Entry extends { id: string }> {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly file: string) {
    const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n').slice(0, -1) : [];
    for (const entry of lines.map((line): Entry => JSON.parse(line)))
      this.entries.set(entry.id, entry);
  }

  get(id: string): Entry | undefined {
    return this.entries.get(id);
  }

  all(): Entry[] {
    return [...this.entries.values()];
  }

  save(entry: Entry, change: Partial<Entry> = {}): Entry {
    this.entries.set(entry.id, Object.assign(entry, change));
    appendFileSync(this.file, `${JSON.stringify(entry)}\n`);
    return entry;
  }
}

export class Books {
  readonly customers: Book<Customer>;
  readonly methods: Book<Method>;
  readonly payments: Book<Payment>;
  /** Finds the payment that holds each refund. */
  readonly refunds: Book<{ id: string; paymentId: string }>;
  readonly payouts: Book<BankTransfer>;
  private lastStamp = 0;

  constructor(
    folder: string,
    private readonly clock: MovableClock
  ) {
    mkdirSync(folder, { recursive: true });
    this.customers = new Book(join(folder, 'customers.jsonl'));
    this.methods = new Book(join(folder, 'methods.jsonl'));
    this.payments = new Book(join(folder, 'payments.jsonl'));
    this.refunds = new Book(join(folder, 'refunds.jsonl'));
    this.payouts = new Book(join(folder, 'payouts.jsonl'));
  }

  /** As in Hyperswitch, no two records share a time, which is stored more finely than it is shown. */
  stamp(): number {
    return (this.lastStamp = Math.max(this.clock.now().getTime(), this.lastStamp) + 0.25);
  }
}

export function sumOf(transfers: Transfer[], ...statuses: string[]): number {
  return transfers.reduce(
    (sum, { status, amount }) => sum + (statuses.includes(status) ? amount : 0),
    0
  );
}
