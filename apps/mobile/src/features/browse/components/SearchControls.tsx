import { careTypeTones, proofNames, SEARCH_WORDS_LENGTH, type Proof } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  careTypeChoices,
  checkable,
  Chip,
  Icon,
  IconButton,
  Pinned,
  Tappable,
  Text,
  TextBox,
} from '@/components';
import { corners, GUTTER, themed, useIsCramped } from '@/theme';
import { changeFilters, useSearchChoices } from '../store';

const STRIP = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

function WordsBox({ q }: { q: string }): ReactElement {
  return (
    <View style={useStyles().words}>
      <TextBox
        label="Name or words"
        placeholder="A name, or “twins”, “swimming”"
        icon="search-outline"
        autoFocus={q === ''}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={SEARCH_WORDS_LENGTH}
        value={q}
        onChangeText={(typed) => changeFilters({ q: typed })}
        trailing={
          <IconButton
            icon="close"
            label="Close the search"
            colour="caption"
            onPress={() => changeFilters({ q: null })}
          />
        }
      />
    </View>
  );
}

function CareTypes(): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const chosen = useSearchChoices(({ filters }) => filters.careType);
  return (
    <ScrollView
      {...STRIP}
      role="group"
      aria-label="Type of care"
      contentContainerStyle={styles.types}
    >
      {careTypeChoices.map(({ value, label, icon }) => {
        const isChosen = value === chosen;
        return (
          <Tappable
            key={value}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => changeFilters({ careType: isChosen ? null : value })}
            style={[styles.type, isCramped && styles.scrolledType, isChosen && styles.chosenType]}
          >
            {icon && (
              <Icon name={icon} size={20} colour={isChosen ? 'onAction' : careTypeTones[value]} />
            )}
            <Text variant="caption" colour={isChosen ? 'onAction' : 'text'} style={styles.typeName}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

/** Stays above the list: the words, the type of care, and the checks that suit this family. */
export function SearchControls({ offered }: { offered: Proof[] }): ReactElement {
  const styles = useStyles();
  const { q, careType, proven } = useSearchChoices(({ filters }) => filters);
  const group = {
    multiple: true,
    value: proven ?? [],
    onChange: (chosen: Proof[]) => changeFilters({ proven: chosen }),
  } as const;
  return (
    <View style={styles.controls}>
      {typeof q === 'string' && <WordsBox q={q} />}
      <Pinned>
        <CareTypes />
        <ScrollView
          {...STRIP}
          key={careType}
          role="group"
          aria-label="Checked by Tendnest"
          contentContainerStyle={styles.chips}
        >
          {offered.map((proof) => (
            <Chip key={proof} label={proofNames[proof]} {...checkable<Proof>(group, proof)} />
          ))}
        </ScrollView>
      </Pinned>
    </View>
  );
}

const useStyles = themed((colours) => ({
  controls: {
    gap: 4,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colours.outline,
  },
  words: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  types: { flexGrow: 1, gap: 6, paddingHorizontal: GUTTER },
  type: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: 7,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.card,
  },
  scrolledType: { paddingHorizontal: 6 },
  chosenType: { borderColor: colours.action, backgroundColor: colours.action },
  typeName: { fontWeight: '600' },
  chips: { gap: 8, paddingHorizontal: GUTTER },
}));
