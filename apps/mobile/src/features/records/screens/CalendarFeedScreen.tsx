import type { ReactElement } from 'react';
import { Linking, Share } from 'react-native';
import { Button, Card, confirm, Fact, Loaded, Screen, Section, Text, toast } from '@/components';
import {
  useCalendarFeed,
  useRevokeCalendarFeed,
  useTurnOnCalendarFeed,
} from '@/services/api/endpoints/records';

const adviseCopying = (): void =>
  toast.info("Copy the address, and paste it into your calendar's “Subscribe” or “From URL”.");

function FeedAddress({ url }: { url: string }): ReactElement {
  const revoking = useRevokeCalendarFeed();
  async function turnOff(): Promise<void> {
    const isSure = await confirm({
      title: 'Turn off the feed?',
      message: 'This address stops working for everyone. Turning it on again makes a new one.',
      confirmLabel: 'Turn off',
      destructive: true,
    });
    if (isSure) await revoking.mutateAsync().catch(toast.error);
  }
  return (
    <Section title="Your secret address" hint="Anyone who has it can see these times.">
      <Card>
        <Text variant="small" selectable>
          {url}
        </Text>
      </Card>
      <Button
        icon="calendar-outline"
        label="Add to my calendar"
        onPress={() => Linking.openURL(url.replace(/^https?/, 'webcal')).catch(adviseCopying)}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Share with a partner"
        onPress={() => Share.share({ message: url }).catch(adviseCopying)}
      />
      <Button
        variant="danger"
        label="Turn off the feed"
        busy={revoking.isPending}
        onPress={turnOff}
      />
    </Section>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const turningOn = useTurnOnCalendarFeed();
  return (
    <Screen title="Calendar feed">
      <Card>
        <Fact icon="sync-outline">
          Your sessions appear in your own calendar. A change can take some hours to reach it.
        </Fact>
        <Fact icon="lock-closed-outline">
          It shows times, the kind of care and a first name. It has no address or child's name.
        </Fact>
      </Card>
      <Loaded query={useCalendarFeed()}>
        {({ url }) =>
          url ? (
            <FeedAddress url={url} />
          ) : (
            <Button
              label="Turn on the feed"
              busy={turningOn.isPending}
              onPress={() => turningOn.mutateAsync().catch(toast.error)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
