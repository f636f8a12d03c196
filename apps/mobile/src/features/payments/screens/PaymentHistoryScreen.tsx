import { dayText, paymentTitle, type PaymentSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, Empty, IconButton, PagedList, Screen } from '@/components';
import { openTab, useLink } from '@/navigation';
import { useMoney } from '@/services';
import { usePaymentHistory } from '@/services/api/endpoints/payments';
import { DebtBanner } from '../components/DebtBanner';
import { MoneyCard } from '../components/MoneyCard';
import { PaymentPill } from '../components/PaymentPill';

function PaymentLine({ payment }: { payment: PaymentSummary }): ReactElement {
  return (
    <MoneyCard
      tile={<CareTypeTile careType={payment.careType} />}
      title={paymentTitle(payment)}
      subtitle={dayText(payment.start, payment.timeZone)}
      amount={useMoney().money(payment.total)}
      pill={<PaymentPill payment={payment} />}
      onPress={useLink('Receipt', { sessionId: payment.reference })}
    />
  );
}

const renderPayment = ({ item }: { item: PaymentSummary }): ReactElement => (
  <PaymentLine payment={item} />
);
const referenceOf = ({ reference }: PaymentSummary): string => reference;

export function PaymentHistoryScreen(): ReactElement {
  return (
    <Screen
      title="Payment history"
      scroll={false}
      actions={
        <>
          <IconButton icon="documents-outline" label="Statements" onPress={useLink('Statements')} />
          <IconButton icon="card-outline" label="Cards" onPress={useLink('Cards')} />
        </>
      }
    >
      <PagedList
        query={usePaymentHistory()}
        header={<DebtBanner />}
        renderItem={renderPayment}
        keyExtractor={referenceOf}
        empty={
          <Empty
            icon="receipt-outline"
            title="No payments yet"
            message="Once you book, each session's hold, charge and receipt appear here."
            action={{ label: 'Find a caregiver', onPress: () => openTab('Browse') }}
          />
        }
      />
    </Screen>
  );
}
