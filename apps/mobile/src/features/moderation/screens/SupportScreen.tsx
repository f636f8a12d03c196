import { useState, type ReactElement } from 'react';
import { Button, Empty, PagedList, Screen } from '@/components';
import { useSupportRequests } from '@/services/api/endpoints/support';
import { SupportCard } from '../components/SupportCard';
import { SupportSheet } from '../components/SupportSheet';

export function SupportScreen(): ReactElement {
  const [writing, setWriting] = useState<{ replyTo?: string }>();
  return (
    <Screen
      title="Support"
      scroll={false}
      footer={<Button label="Write to support" onPress={() => setWriting({})} />}
    >
      <PagedList
        query={useSupportRequests()}
        renderItem={({ item }) => (
          <SupportCard request={item} onReply={() => setWriting({ replyTo: item.id })} />
        )}
        empty={
          <Empty
            icon="help-buoy-outline"
            title="We're here to help"
            message="Ask about a booking, a payment or your account. If someone is in danger now, call the emergency services first."
          />
        }
      />
      {writing && <SupportSheet {...writing} onClose={() => setWriting(undefined)} />}
    </Screen>
  );
}
