import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Card,
  Column,
  Fact,
  Loaded,
  Notice,
  Screen,
  Text,
  toast,
} from '@/components';
import { openTab, type PropsOf } from '@/navigation';
import { messageOf, useMe, useMoney } from '@/services';
import { useBlock, useBlockState, useCostOfLeaving } from '@/services/api/endpoints/accounts';
import { BlockedPerson } from '../components/BlockedPerson';
import { CancelledSessions } from '../components/CancelledSessions';

export function BlockPersonScreen({ route }: PropsOf<'BlockPerson'>): ReactElement {
  const params = { id: route.params.personId };
  const { role } = useMe();
  const { money } = useMoney();
  const state = useBlockState({ params });
  const quote = useCostOfLeaving({ query: route.params });
  const block = useBlock();
  const cost = quote.data?.cost;

  // The screens beneath this one are about the person, and would now be empty.
  function leave(): void {
    toast.success('Blocked. You can undo this in Settings.');
    openTab(role === 'client' ? 'Home' : 'JobsFeed');
  }

  if (state.data?.blocked && !block.isPending && !block.isSuccess) {
    return (
      <Screen title="Blocked">
        <Notice>You have already blocked this person.</Notice>
        <BlockedPerson person={state.data.person} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Block"
      footer={
        state.data &&
        cost && (
          <>
            {block.isError && <Notice tone="error">{messageOf(block.error)}</Notice>}
            <Button
              variant="danger"
              label={Number(cost) > 0 ? `Pay ${money(cost)} and block` : 'Block this person'}
              busy={block.isPending}
              onPress={() =>
                block.mutate({ params, body: { agreedCost: cost } }, { onSuccess: leave })
              }
            />
          </>
        )
      }
    >
      <Loaded query={state}>
        {({ person }) => (
          <>
            <Column align="center">
              <Avatar person={person} size={72} />
              <Text variant="heading" align="center">
                Block {person.displayName}?
              </Text>
            </Column>
            <Loaded query={quote}>{(sessions) => <CancelledSessions quote={sessions} />}</Loaded>
            {quote.data?.inProgress && (
              <Notice tone="warning" title="A session is under way">
                It goes on until check-out. If anyone is in danger, call the emergency services.
              </Notice>
            )}
            <Card>
              <Fact icon="chatbubble-outline">
                Neither of you can find, message or book the other.
              </Fact>
              <Fact icon="home-outline">
                {role === 'client'
                  ? "They can no longer see your address or your family's notes."
                  : "You can no longer see their address or their family's notes."}
              </Fact>
              <Fact icon="flag-outline">Reviews, disputes and reports stay open to you both.</Fact>
              <Fact icon="eye-off-outline">We don't tell them that you blocked them.</Fact>
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
