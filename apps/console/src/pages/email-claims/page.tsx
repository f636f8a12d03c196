import { dayAndTimeText, emailText, recoveryRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  DetailPanel,
  Empty,
  Facts,
  Page,
  PagedTable,
  ReasonButton,
  Section,
  fromNowText,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';
import { MemberRecord } from '../members/MemberRecord';

const { claims, decideClaim } = recoveryRoutes;

const DECISIONS = [
  {
    free: true,
    label: 'Free the email',
    done: 'The email is free',
    title: 'Take this email off the account?',
    hint: 'The member stays signed in, and is asked for their right email. The claimant is told.',
    submitLabel: 'Free it',
  },
  {
    free: false,
    label: 'Decline',
    done: 'Claim declined',
    title: 'Leave this email on the account?',
    hint: 'The claimant is told, without your reason, and can ask again.',
    submitLabel: 'Decline the claim',
  },
];

function ClaimPanel({
  claim,
  onClose,
}: {
  claim: ItemOf<typeof claims>;
  onClose(): void;
}): ReactElement {
  const { id, displayName, email, createdAt, debt } = claim;
  const money = useMoney();
  return (
    <DetailPanel
      title="Claimed email"
      onClose={onClose}
      actions={DECISIONS.map(({ free, ...words }) => (
        <ReasonButton
          key={words.label}
          {...words}
          route={decideClaim}
          id={id}
          fields={{ free }}
          main={free}
        />
      ))}
    >
      <Facts
        facts={{
          Email: emailText(email),
          Member: <MemberRecord id={id} displayName={displayName} />,
          Owes: Number(debt) > 0 ? money(debt) : 'Nothing',
          Claimed: dayAndTimeText(createdAt),
          Bookings: <Link to={`/bookings?q=${id}`}>See what is open</Link>,
        }}
      />
      <Section title="What to do">
        <p className="secondary">
          The claimant has shown that they read this mailbox, and the member never has. Free it,
          unless the member seems to be claiming it themselves, to leave a debt or a suspension
          behind.
        </p>
      </Section>
    </DetailPanel>
  );
}

function EmailClaims(): ReactElement {
  const [id, setId] = useAddressValue('id');
  const list = usePages(claims, { query: {} });
  const selected = list.data?.find((claim) => claim.id === id);
  return (
    <Page
      title="Email claims"
      hint="People who say that someone else's account has their email, oldest first."
      panel={selected && <ClaimPanel claim={selected} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        columns={[
          { title: 'Email', cell: ({ email }) => emailText(email) },
          { title: 'Member', cell: ({ displayName }) => displayName },
          { title: 'Since', cell: ({ createdAt }) => fromNowText(createdAt) },
        ]}
        isSelected={(claim) => claim.id === id}
        onSelect={(claim) => setId(claim.id)}
        empty={
          <Empty title="No claims are waiting">
            A claim comes here when the account is suspended, or has bookings or money open.
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/email-claims',
  title: 'Email claims',
  group: 'Queues',
  order: 5,
  queue: claims,
  Component: EmailClaims,
};
