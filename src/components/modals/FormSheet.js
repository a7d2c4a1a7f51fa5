import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConfirmDialog from './ConfirmDialog';
import FormSheetHeader from './FormSheetHeader';
import Overlay from './Overlay';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useAsyncAction from '../../hooks/useAsyncAction';
import useThemedStyles from '../../hooks/useThemedStyles';
import Form from '../forms/Form';
import Notice from '../ui/Notice';

/**
 * A full-screen form whose `children` are fields. It is open while mounted. It closes when
 * `onSave(values)` resolves; if that rejects, it shows the error and keeps the input.
 */
const FormSheet = ({
  title,
  subtitle,
  saveLabel = 'Save',
  defaultValues,
  onSave,
  onClose,
  children,
}) => {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues });
  const { isDirty } = form.formState;
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSavedRef = useRef(false);

  const dismissSheet = () => {
    Keyboard.dismiss();
    setIsVisible(false);
  };

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (values) => {
    if (isSavedRef.current) return;
    await onSave(values);
    isSavedRef.current = true;
    dismissSheet();
  });

  const handleCancel = () => (isDirty ? setIsConfirmingDiscard(true) : dismissSheet());

  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      style={styles.sheet}
      onDismiss={handleCancel}
      onHidden={onClose}
    >
      <FormSheetHeader
        title={title}
        subtitle={subtitle}
        saveLabel={saveLabel}
        isSaving={isRunning}
        onCancel={handleCancel}
        onSave={form.handleSubmit(runAction)}
      />
      {errorMessage && (
        <View style={styles.error}>
          <Notice tone="danger">{errorMessage}</Notice>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <Form form={form}>{children}</Form>
      </ScrollView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={dismissSheet}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Overlay>
  );
};

const buildStyles = ({ colors }) => ({
  sheet: { backgroundColor: colors.background },
  error: { padding: SCREEN_GUTTER, paddingBottom: 0 },
  fields: { gap: SPACING.lg, padding: SCREEN_GUTTER },
});

export default FormSheet;
