import { Controller, Res } from '@nestjs/common';
import { paymentPageRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import html from 'html-template-tag';
import {
  BACK_TO_APP,
  formField,
  Handles,
  Input,
  sendPage,
  Settings,
  type Call,
  type WebPage,
} from '#platform';
import { HOLDER_FIELDS, holderSchema } from './payouts/account-holder.rules';
import { bankFormFor } from './payouts/bank-forms.rules';
import type { PayoutAccount } from './payouts/payout-account.entity';
import { PayoutSetupService } from './payouts/payout-setup.service';

type Routes = typeof paymentPageRoutes;

interface Resubmission {
  typed?: Record<string, string>;
  errors?: { path: PropertyKey[]; message: string }[];
  problem?: string;
  status?: number;
}

function lastPage(title: string, message: string, status?: number): WebPage {
  return {
    title,
    status,
    body: html`<p>${message}</p>
      $${BACK_TO_APP}`,
  };
}

const LINK_SPENT = lastPage(
  'This link has been used or has expired',
  'Earnings in the app shows which account you are paid to, and can open a new link.',
  404
);

const PROBLEMS = {
  mistyped: { status: 400, problem: 'Nothing is saved yet. Check the details marked below.' },
  refused: {
    status: 400,
    problem: "Our payment provider didn't accept this account. Check each detail.",
  },
  unreachable: {
    status: 503,
    problem:
      "We couldn't save this, and the fault is on our side. Our team has been told. Please try again later.",
  },
};

/** The pages that the app opens in the system browser. */
@Controller()
export class PaymentPagesController {
  constructor(
    private readonly setup: PayoutSetupService,
    private readonly settings: Settings
  ) {}

  @Handles(paymentPageRoutes.backToApp)
  backToApp(@Res() reply: FastifyReply): void {
    // Anyone can write the status in this page's address, so it claims no result.
    sendPage(reply, lastPage("You're finished here", 'Go back to the app to see the result.'));
  }

  @Handles(paymentPageRoutes.payoutForm)
  async payoutForm(
    @Input() { params }: Call<Routes['payoutForm']>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const account = await this.setup.accountFor(params.token);
    sendPage(reply, account ? this.formPage(account) : LINK_SPENT);
  }

  @Handles(paymentPageRoutes.submitPayoutForm)
  async submitPayoutForm(
    @Input() { params, body }: Call<Routes['submitPayoutForm']>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    sendPage(reply, await this.submit(params.token, body));
  }

  private async submit(token: string, typed: Record<string, string>): Promise<WebPage> {
    const account = await this.setup.accountFor(token);
    if (!account) return LINK_SPENT;
    const { data: holder, error: holderError } = holderSchema.safeParse(typed);
    const { data: bank, error } = bankFormFor(this.settings.values.CURRENCY).schema.safeParse(
      typed
    );
    if (!holder || !bank) {
      const errors = [holderError, error].flatMap((each) => each?.issues ?? []);
      return this.formPage(account, { typed, errors, ...PROBLEMS.mistyped });
    }
    const result = await this.setup.save(account.id, token, holder, bank);
    if (result === 'spent') return LINK_SPENT;
    if (result !== 'saved') return this.formPage(account, { typed, ...PROBLEMS[result] });
    return lastPage(
      'Payouts are set up',
      `Your earnings go to the account ending ${bank.accountNumber.slice(-4)}.`
    );
  }

  private formPage(
    { last4 }: PayoutAccount,
    { typed, errors, problem, status }: Resubmission = {}
  ): WebPage {
    const bankForm = bankFormFor(this.settings.values.CURRENCY);
    const values = typed ?? { country: bankForm.usualCountry ?? '' };
    const [holderFields, bankFields] = [HOLDER_FIELDS, bankForm.fields].map((fields) =>
      fields
        .map((field) =>
          formField({
            ...field,
            value: values[field.name],
            error: errors?.find(({ path }) => path[0] === field.name)?.message,
          })
        )
        .join('')
    );
    return {
      title: 'Where should we send your earnings?',
      status,
      body: html`<p>
          Banks need these details to pay you. They go to our payment provider, and we keep only the
          account's last four digits. ${last4 ? `They replace the account ending ${last4}.` : ''}
        </p>
        $${problem ? html`<p role="alert">${problem}</p>` : ''}
        <form method="post">
          <h2>About you</h2>
          $${holderFields ?? ''}
          <h2>Your bank account</h2>
          $${bankFields ?? ''}<button>Save bank account</button>
        </form>`,
    };
  }
}
