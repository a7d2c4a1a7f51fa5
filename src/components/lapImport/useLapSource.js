import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { describeImportError } from '../../domain/lapImport/errorMessages';
import { checkImportSize } from '../../domain/lapImport/importSize';
import CodedError from '../../utils/CodedError';

// A native text input becomes unresponsive with much more.
const MAX_EDITABLE_LENGTH = 30_000;

/**
 * Fills the form's `text` and `attachment` (`{name, text, sourceName?}`). An attachment takes
 * precedence and leaves the typed text intact. `errorMessage` reports a failed paste or pick.
 */
const useLapSource = () => {
  const { clipboard, documentPicker } = useServices();
  const { getValues, setValue } = useFormContext();
  const [errorMessage, setErrorMessage] = useState(null);

  const setSource = (name, value) => {
    setErrorMessage(null);
    setValue('runIndex', 0);
    setValue(name, value, { shouldDirty: true });
  };

  const setAttachment = (attachment) => {
    setValue('gridStartChoice', null);
    setSource('attachment', attachment);
  };

  // Two sources are never mixed: a page's format would skip typed laps as part of its title.
  const canEditText = (text) => text.length <= MAX_EDITABLE_LENGTH && !getValues('text').trim();

  const editText = (text) => {
    setAttachment(null);
    setSource('text', text);
  };

  const readClipboard = async () => {
    const text = await clipboard.readText();
    checkImportSize(text.length);
    if (!text.trim()) throw new CodedError('empty_clipboard', 'clipboard contains no text');
    if (canEditText(text)) editText(text);
    else setAttachment({ name: 'Pasted text', text });
  };

  const readFile = async ({ title, encoding }) => {
    const file = await documentPicker.pickDocument();
    if (!file) return;
    checkImportSize(file.sizeBytes);
    const text = await documentPicker.readText(file.uri, encoding);
    setAttachment({ name: file.name, text, sourceName: title });
  };

  const reportFailure = (promise) => {
    Keyboard.dismiss();
    return promise.catch((error) => setErrorMessage(describeImportError(error)));
  };

  return {
    errorMessage,
    setText: (text) => setSource('text', text),
    pasteText: () => reportFailure(readClipboard()),
    pickFile: (fileSource) => reportFailure(readFile(fileSource)),
    removeAttachment: () => setAttachment(null),
    canEditText,
    editText,
  };
};

export default useLapSource;
