import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { countText } from '@tendnest/shared';
import { useCallback, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, Empty, MoreRows, NotLoaded, usePaging } from '@/components';
import { useHistory } from '@/services/api/endpoints/chat';
import { GUTTER } from '@/theme';
import { useMarkRead } from '../hooks/useMarkRead';
import { useUnsent } from '../store';
import { transcriptOf, type Line } from '../transcript';
import { DayLine } from './DayLine';
import { OpenedMessage } from './OpenedMessage';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';

interface Props {
  personId: string;
  /** Shown until there is a message. */
  opening: { title: string; message: string };
  listRef: RefObject<FlashListRef<Line> | null>;
}

/** Opens at the newest message, and shows each new one unless the reader has scrolled back. */
const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function showsEnd({
  contentOffset,
  contentSize,
  layoutMeasurement: view,
}: NativeScrollEvent): boolean {
  const below = contentSize.height - contentOffset.y - view.height;
  return below <= view.height * FOLLOW_THE_END.autoscrollToBottomThreshold;
}

const keyOfLine = ({ key }: Line): string => key;
const kindOfLine = ({ kind }: Line): string => kind;

export function Transcript({ personId, opening, listRef }: Props): ReactElement {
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

  const [isAtEnd, setAtEnd] = useState(true);
  const unread = (messages ?? []).filter(
    ({ senderId, readAt, removed }) => senderId === personId && !readAt && !removed
  );
  useMarkRead(personId, unread, isAtEnd);

  const renderLine = useCallback(({ item }: { item: Line }) => {
    if (item.kind === 'sent')
      return <SentMessage message={item.message} isMine={item.isMine} onOpen={setOpenedId} />;
    if (item.kind === 'unsent') return <UnsentMessage unsent={item.unsent} />;
    return <DayLine day={item.day} />;
  }, []);

  if (lines.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.alone]}>
        {messages ? (
          <Empty icon="chatbubble-ellipses-outline" {...opening} />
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
        onScroll={({ nativeEvent }) => setAtEnd(showsEnd(nativeEvent))}
        onStartReached={paging.loadMore}
        {...paging.viewProps}
        ListHeaderComponent={
          paging.hasMore ? <MoreRows paging={paging} label="Earlier messages" /> : null
        }
      />
      {!isAtEnd && unread.length > 0 && (
        <View aria-live="polite" style={styles.cue}>
          <Button
            variant="secondary"
            compact
            icon="arrow-down"
            label={countText(unread.length, 'new message')}
            onPress={() => listRef.current?.scrollToEnd({ animated: animateAutoScrollToBottom })}
          />
        </View>
      )}
      {opened && <OpenedMessage message={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  alone: { flexGrow: 1 },
  cue: { position: 'absolute', bottom: 12, alignSelf: 'center' },
});
