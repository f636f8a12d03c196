import { ABANDONED_MESSAGE_DAYS, dayAndTimeText, serviceRoutes, type Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Empty,
  Loaded,
  Page,
  Pill,
  Section,
  Table,
  useRead,
  type ConsolePage,
  type ItemOf,
} from '@/kit';

const CHANNEL_NAMES = { mail: 'Mail', sms: 'SMS' };

interface FaultsProps {
  faults: ItemOf<typeof serviceRoutes.deliveryFaults>[];
  timeTitle: string;
  tone: Tone;
  empty: ReactElement;
}

function Faults({ faults, timeTitle, tone, empty }: FaultsProps): ReactElement {
  return (
    <div className="card flush">
      {faults.length === 0 ? (
        empty
      ) : (
        <Table
          rows={faults}
          columns={[
            {
              title: 'Channel',
              cell: ({ channel }) => <Pill tone={tone}>{CHANNEL_NAMES[channel]}</Pill>,
            },
            { title: 'Cause', cell: ({ fault }) => fault },
            { title: timeTitle, cell: ({ at }) => dayAndTimeText(at) },
            { title: 'Messages', numeric: true, cell: ({ messages }) => messages },
          ]}
        />
      )}
    </div>
  );
}

function Delivery(): ReactElement {
  const faults = useRead(serviceRoutes.deliveryFaults);
  return (
    <Page
      title="Mail and SMS"
      hint="Messages that the mail server or the SMS gateway did not take. Once the cause is mended, those that are waiting leave by themselves."
    >
      <Loaded query={faults}>
        {({ items, abandoned }) => (
          <>
            <Section title="Waiting to be tried again">
              <Faults
                faults={items}
                timeTitle="Next try"
                tone="warning"
                empty={
                  <Empty title="Nothing is held up">
                    A refusal or an outage appears here, with its cause.
                  </Empty>
                }
              />
            </Section>
            <Section title={`Given up in the last ${ABANDONED_MESSAGE_DAYS} days`}>
              <Faults
                faults={abandoned}
                timeTitle="Latest"
                tone="neutral"
                empty={
                  <Empty title="Nothing was given up">
                    Messages are given up when their address is wrong, or they are too late to help.
                  </Empty>
                }
              />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/delivery',
  title: 'Mail and SMS',
  group: 'Queues',
  order: 8,
  queue: serviceRoutes.deliveryFaults,
  Component: Delivery,
};
