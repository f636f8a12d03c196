import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, IconTile, Tappable, Text } from '@/components';
import { useUnreadMessages } from '@/services/api/endpoints/chat';
import { themed, TOUCH_TARGET } from '@/theme';
import { useLeadsTo } from './links';
import type { Destination, TabName } from './types';

export interface TabEntry {
  name: TabName | 'PostJob';
  label: string;
  icon: 'home' | 'search' | 'add' | 'calendar' | 'chatbubbles' | 'briefcase' | 'wallet' | 'person';
  /** A raised tile that opens its screen above the tabs. */
  isAction?: boolean;
}

export function TabStrip({
  state,
  navigation,
  insets,
  entries,
}: BottomTabBarProps & { entries: TabEntry[] }): ReactElement {
  const styles = useStyles();
  const unreadChats = useUnreadMessages().data?.count ?? 0;
  useLeadsTo(...entries.map(({ name }): Destination => [name]));
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {entries.map(({ name, label, icon, isAction }) => {
        const isCurrent = state.routes[state.index]?.name === name;
        const unread = name === 'Chats' ? unreadChats : 0;
        const colour = isCurrent ? 'action' : 'caption';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
            // Five labels cannot grow far; iOS shows them enlarged on a long press instead.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={isAction && styles.raised}>
              {isAction ? (
                <IconTile icon={icon} size={TOUCH_TARGET} solid />
              ) : (
                <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} colour={colour} />
              )}
            </View>
            <Text
              variant="caption"
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
            {unread > 0 && (
              <View style={styles.unread}>
                <CountBadge count={unread} />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colours) => ({
  strip: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colours.outline,
    backgroundColor: colours.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingTop: 8 },
  raised: { marginTop: -16 },
  unread: { position: 'absolute', top: 2, left: '54%' },
  label: { fontSize: 11, fontWeight: '600' },
}));
