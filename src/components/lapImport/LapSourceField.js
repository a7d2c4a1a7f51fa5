import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import AttachmentCard from './AttachmentCard';
import LapTextInput from './LapTextInput';
import useLapSource from './useLapSource';
import FieldRow from '../forms/FieldRow';
import MenuSheet from '../modals/MenuSheet';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

const FILE_SOURCES = [
  {
    encoding: 'utf-8',
    icon: faStopwatch,
    title: 'LapMonitor',
    subtitle: 'A race exported as JSON',
  },
  {
    encoding: 'utf-16le',
    icon: faTowerBroadcast,
    title: 'MYLAPS',
    subtitle: 'A practice CSV, as downloaded',
  },
  {
    encoding: 'utf-8',
    icon: faTable,
    title: 'Spreadsheet or text',
    subtitle: "Any other CSV or text file, and Rostrum's own",
  },
];

/** Holds `text` and `attachment`. `validate` is the form's rule for both. */
const LapSourceField = ({ errorMessage, validate }) => {
  const {
    field: { ref: formRef, value: text },
  } = useController({ name: 'text', rules: { validate } });
  const attachment = useWatch({ name: 'attachment' });
  const lapSource = useLapSource();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const sourceItems = FILE_SOURCES.map(({ encoding, ...item }) => ({
    ...item,
    onPress: () => lapSource.pickFile({ encoding, title: item.title }),
  }));

  return (
    <>
      <FieldRow>
        <Button label="Paste" icon={faPaste} variant="highlight" onPress={lapSource.pasteText} />
        <Button
          label="Open file"
          icon={faFileImport}
          variant="outline"
          onPress={() => setIsChoosingSource(true)}
        />
      </FieldRow>
      {lapSource.errorMessage && <Notice tone="danger">{lapSource.errorMessage}</Notice>}
      {attachment ? (
        <AttachmentCard
          attachment={attachment}
          errorMessage={errorMessage}
          canEdit={lapSource.canEditText(attachment.text)}
          onEdit={() => lapSource.editText(attachment.text)}
          onRemove={lapSource.removeAttachment}
        />
      ) : (
        <LapTextInput
          ref={formRef}
          text={text}
          errorMessage={errorMessage}
          onChangeText={lapSource.setText}
        />
      )}
      {isChoosingSource && (
        <MenuSheet
          title="Where is the file from?"
          items={sourceItems}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </>
  );
};

export default LapSourceField;
