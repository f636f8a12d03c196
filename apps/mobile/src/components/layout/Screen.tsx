import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themed } from '@/theme';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { usePullToRefresh } from '../data/usePullToRefresh';
import { ToastArea } from '../overlays/ToastArea';
import { Pinned } from './Pinned';
import { Scroller } from './Scroller';
import { TopBar, type TopBarContent } from './TopBar';

interface Props extends TopBarContent {
  children: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off where the content is a list, which scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pulling down reads everything on the screen again. */
  refreshable?: boolean;
}

export function Screen({
  children,
  footer,
  scroll = true,
  scrollRef,
  refreshable,
  ...top
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh();
  const [isScrolled, setScrolled] = useState(false);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottom = isTab ? 0 : insets.bottom;
  const below = footer ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and no longer resizes the window, so both systems need padding.
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Pinned>
        <TopBar {...top} isTab={isTab} />
        <ConnectionBanner />
      </Pinned>
      <ToastArea style={styles.fill} clearance={below}>
        {scroll ? (
          <Scroller
            ref={scrollRef}
            style={[styles.scroller, isScrolled && styles.scrolled]}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            keyboardDismissMode="interactive"
            refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
            contentContainerStyle={[styles.content, { paddingBottom: below + 24 }]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[styles.fill, { paddingBottom: below }]}>{children}</View>
        )}
      </ToastArea>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + 12 }]}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  content: { flexGrow: 1, gap: 16, paddingTop: 8, paddingHorizontal: GUTTER },
  scroller: { borderTopWidth: 1, borderTopColor: colours.page },
  scrolled: { borderTopColor: colours.outline },
  fill: { flex: 1 },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colours.outline,
    backgroundColor: colours.card,
  },
}));
