import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/layout';
import RECORD_FIELDS from '../../../constants/recordFields.json';
import { FONT_FAMILIES } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { parseTextInput } from '../../../domain/fieldInput';
import useDeviceValue from '../../../hooks/useDeviceValue';
import useThemedStyles from '../../../hooks/useThemedStyles';
import Photo from '../../photos/Photo';
import PhotoSourceSheet from '../../photos/PhotoSourceSheet';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';

/** Calls `onSend({text, photoPath})`. Unsent text is kept per club, also across a restart. */
const MessageComposer = ({ clubId, onSend }) => {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const [draft, setDraft] = useDeviceValue(`chatDraft:${clubId}`, '');
  const [photoPath, setPhotoPath] = useState(null);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { value: text, errorMessage } = parseTextInput(draft, RECORD_FIELDS.messages.text);
  const canSend = !errorMessage && (text !== '' || photoPath !== null);

  const handleSend = () => {
    onSend({ text: text || null, photoPath });
    setDraft('');
    setPhotoPath(null);
  };

  return (
    <View style={styles.composer}>
      {photoPath && (
        <View style={styles.attachment}>
          <Photo path={photoPath} label="Photo to send" style={styles.thumbnail} />
          <IconButton
            icon={faCircleXmark}
            label="Remove photo"
            color="secondaryText"
            onPress={() => setPhotoPath(null)}
          />
        </View>
      )}
      {errorMessage && (
        <Text role="alert" variant="captionStrong" color="danger" align="center">
          {errorMessage}
        </Text>
      )}
      <View style={styles.inputRow}>
        <IconButton
          icon={faCamera}
          label="Add a photo"
          size={22}
          color="secondaryText"
          onPress={() => setIsPickingPhoto(true)}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          value={draft}
          multiline
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.highlight}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, draft === '' && styles.emptyInput]}
          onChangeText={setDraft}
        />
        <IconButton
          icon={faPaperPlane}
          label="Send"
          size={18}
          color="onPrimary"
          disabled={!canSend}
          style={styles.sendButton}
          onPress={handleSend}
        />
      </View>
      {isPickingPhoto && (
        <PhotoSourceSheet
          onPick={([path]) => setPhotoPath(path)}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  composer: {
    gap: SPACING.sm,
    paddingVertical: 10,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  attachment: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: MIN_TOUCH_SIZE },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.button },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.muted,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Returns the input to one line as soon as a long message is sent.
  emptyInput: { height: MIN_TOUCH_SIZE, paddingBottom: 0, textAlignVertical: 'top' },
  sendButton: {
    marginLeft: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
});

export default MessageComposer;
