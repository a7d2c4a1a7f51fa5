import { faArrowTurnDown } from '@fortawesome/free-solid-svg-icons/faArrowTurnDown';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import FieldFrame from '../forms/FieldFrame';
import Button from '../ui/Button';
import Text from '../ui/Text';
import TextInput from '../ui/TextInput';

const LABEL = 'Lap times';

/** A list typed on the decimal keypad, with the two keys that it lacks: colon and return. */
const LapTextInput = ({ ref, text, errorMessage, onChangeText }) => {
  const [inputMode, setInputMode] = useState('decimal');
  const inputRef = useRef(null);
  // The keys append until the input reports a cursor.
  const cursorIndexRef = useRef(Infinity);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  const handleSelectionChange = ({ nativeEvent: { selection } }) => {
    cursorIndexRef.current = selection.end;
  };

  const insertCharacter = (character) => {
    const index = inputRef.current?.isFocused() ? cursorIndexRef.current : text.length;
    cursorIndexRef.current = index + 1;
    onChangeText(text.slice(0, index) + character + text.slice(index));
    inputRef.current?.focus();
  };

  // Some errors are fixed by typing a word, such as a heading.
  const showLetterKeyboard = () => {
    setInputMode('text');
    inputRef.current?.focus();
  };

  return (
    <>
      <FieldFrame errorMessage={errorMessage} style={styles.field}>
        <View style={styles.toolbar}>
          <Text variant="control" style={styles.label}>
            {LABEL}
          </Text>
          <Button
            label="Min:sec"
            accessibilityHint="Types the colon after the minutes"
            variant="muted"
            isPill
            onPress={() => insertCharacter(':')}
          />
          <Button
            label="Next lap"
            icon={faArrowTurnDown}
            variant="muted"
            isPill
            onPress={() => insertCharacter('\n')}
          />
        </View>
        <TextInput
          ref={inputRef}
          aria-label={LABEL}
          placeholder={'Type one lap per line:\n20.15\n1:02.48'}
          inputMode={inputMode}
          multiline
          autoCorrect={false}
          value={text}
          hasError={Boolean(errorMessage)}
          style={styles.input}
          onChangeText={onChangeText}
          onSelectionChange={handleSelectionChange}
        />
      </FieldFrame>
      {errorMessage && inputMode === 'decimal' && (
        <Button
          label="Type with letters"
          icon={faKeyboard}
          variant="muted"
          isPill
          style={styles.keyboardButton}
          onPress={showLetterKeyboard}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { marginTop: -SPACING.sm },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  input: { height: 112 },
  keyboardButton: { alignSelf: 'flex-start', marginTop: -SPACING.md },
});

export default LapTextInput;
