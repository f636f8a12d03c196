import { countCharacters, countText, LONGEST_MESSAGE, sizeObjection } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { IconButton, Picture, Row, Text, toast } from '@/components';
import { pickPhotos } from '@/features/media';
import { themed, TOUCH_TARGET, useColours } from '@/theme';
import { queueMessage } from '../services/delivery';
import { keepPhoto, uriOf } from '../services/keptPhotos';
import { useDrafts, type UnsentPhoto } from '../store';

const NOT_KEPT = "That photo couldn't be attached. Your phone may be out of space.";

interface Props {
  recipientId: string;
  onSent: () => void;
}

export function Composer({ recipientId, onSent }: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const { text: draft = '', photo } = useDrafts((drafts) => drafts[recipientId]) ?? {};
  const setPhoto = (chosen: UnsentPhoto | undefined): void =>
    useDrafts.setState((drafts) => ({ [recipientId]: { ...drafts[recipientId], photo: chosen } }));
  const text = draft.trim();
  const excess = countCharacters(text) - LONGEST_MESSAGE;

  async function attach(source: 'camera' | 'library'): Promise<void> {
    const [picked] = await pickPhotos(source);
    const objection = picked && sizeObjection('photo', picked.bytes);
    if (objection) toast.error(objection);
    else if (picked) await keepPhoto(picked).then(setPhoto, () => toast.error(NOT_KEPT));
  }

  function send(): void {
    queueMessage({ recipientId, text, photo });
    useDrafts.setState({ [recipientId]: undefined });
    onSent();
  }

  return (
    <>
      {photo && (
        <Row gap={12}>
          <Picture url={uriOf(photo)} isPrivate style={styles.photo} />
          <Text variant="small" grow>
            Photo attached
          </Text>
          <IconButton
            icon="close"
            label="Remove the photo"
            colour="secondary"
            onPress={() => setPhoto(undefined)}
          />
        </Row>
      )}
      {excess > 0 && (
        <Text variant="small" colour="error" role="alert">
          This message is {countText(excess, 'character')} too long.
        </Text>
      )}
      <Row gap={0} align="flex-end" style={styles.bar}>
        {draft === '' && (
          <IconButton
            icon="camera-outline"
            label="Take a photo"
            colour="action"
            onPress={() => attach('camera')}
          />
        )}
        <IconButton
          icon="image-outline"
          label="Choose a photo"
          colour="action"
          onPress={() => attach('library')}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colours.caption}
          value={draft}
          onChangeText={(typed) => useDrafts.setState({ [recipientId]: { text: typed, photo } })}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          colour="onAction"
          fill="action"
          disabled={excess > 0 || (text === '' && !photo)}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = themed((colours) => ({
  bar: { marginLeft: -12, marginRight: -8 },
  photo: { width: 56, height: 56, borderRadius: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    marginLeft: 4,
    marginRight: 8,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.page,
    color: colours.text,
    fontSize: 16,
  },
}));
