import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { nearDayText } from '@tendnest/shared';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Empty, MoreRows, NotLoaded, Text, usePaging } from '@/components';
import { useHistory } from '@/services/api/endpoints/chat';
import { GUTTER } from '@/theme';
import { useMarkRead } from '../hooks/useMarkRead';
import { useUnsent } from '../store';
import { transcriptOf, type Line } from '../transcript';
import { OpenedMessage } from './OpenedMessage';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';

interface Props {
  personId: string;
  listRef: Ref<FlashListRef<Line>>;
}

/** Opens at the newest message, and shows each new one unless the reader has scrolled back. */
const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const keyOfLine = ({ key }: Line): string => key;
const kindOfLine = ({ kind }: Line): string => kind;

export function Transcript({ personId, listRef }: Props): ReactElement {
  const history = useHistory({ params: { personId } });
  const animateAutoScrollToBottom = !useReducedMotion();
  const messages = history.data?.items;
  const queue = useUnsent((unsent) => unsent.queue);
  const lines = useMemo(
    () => transcriptOf(personId, messages ?? [], queue),
    [personId, messages, queue]
  );
  const paging = usePaging(history, (index) => lines.length - index);
  const [openedId, setOpenedId] = useState<string>();
  const opened = messages?.find(({ id, removed }) => id === openedId && !removed);

  useMarkRead(personId, messages);

  const renderLine = useCallback(({ item }: { item: Line }) => {
    if (item.kind === 'sent')
      return <SentMessage message={item.message} isMine={item.isMine} onOpen={setOpenedId} />;
    if (item.kind === 'unsent') return <UnsentMessage unsent={item.unsent} />;
    return (
      <Text variant="label" colour="caption" align="center" style={styles.day}>
        {nearDayText(item.day)}
      </Text>
    );
  }, []);

  if (lines.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.alone]}>
        {messages ? (
          <Empty
            icon="chatbubble-ellipses-outline"
            title="Say hello"
            message="Ask questions and agree the details here. Only bookings paid in Tendnest can be refunded or reviewed."
          />
        ) : (
          <NotLoaded query={history} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={keyOfLine}
        getItemType={kindOfLine}
        maintainVisibleContentPosition={{ ...FOLLOW_THE_END, animateAutoScrollToBottom }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onStartReached={paging.loadMore}
        {...paging.viewProps}
        ListHeaderComponent={
          paging.hasMore ? <MoreRows paging={paging} label="Earlier messages" /> : null
        }
      />
      {opened && <OpenedMessage message={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  alone: { flexGrow: 1 },
  day: { paddingTop: 16, paddingBottom: 8 },
});
