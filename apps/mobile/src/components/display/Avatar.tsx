import { isFormerMember, type Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '@/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  person: Pick<Person, 'displayName' | 'photoUrl'>;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ person, size = 44 }: Props): ReactElement {
  const { heroTo } = useColours();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (person.photoUrl) return <Picture url={person.photoUrl} style={circle} />;
  return (
    <View style={[styles.initials, circle, { backgroundColor: heroTo }]} aria-hidden>
      {isFormerMember(person) ? (
        <Icon name="person" size={size / 2} colour="onHero" />
      ) : (
        <Text
          variant="strong"
          colour="onHero"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(person.displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ initials: { alignItems: 'center', justifyContent: 'center' } });
