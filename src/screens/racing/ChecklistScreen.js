import { faFloppyDisk } from '@fortawesome/free-solid-svg-icons/faFloppyDisk';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import ChecklistEditor from '../../components/checklists/ChecklistEditor';
import TemplateFormSheet from '../../components/checklists/TemplateFormSheet';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Button from '../../components/ui/Button';
import ProgressBar from '../../components/ui/ProgressBar';
import Text from '../../components/ui/Text';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { useShowToast } from '../../contexts/ToastContext';
import { computeChecklistProgress } from '../../domain/checklists';
import useChecklistItems from '../../hooks/useChecklistItems';
import { useRecord } from '../../hooks/useRecords';
import useThemedStyles from '../../hooks/useThemedStyles';
import { appendChecklistItems, setChecklistItemsDone } from '../../store/checklists';
import { formatCount } from '../../utils/text';

const ChecklistToolbar = ({ items }) => {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const styles = useThemedStyles(buildStyles);
  const { doneCount, fraction, text } = computeChecklistProgress(items);

  const untickItems = () => {
    const doneItems = items.filter(({ done }) => done);
    const untickedItems = doneItems.map((item) => ({ ...item, done: false }));
    dispatch(setChecklistItemsDone(doneItems, false));
    showToast({
      message: `Unticked ${formatCount(doneCount, 'item')}`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(setChecklistItemsDone(untickedItems, true)),
      },
    });
  };

  return (
    <View style={styles.toolbar}>
      <Text variant="figureSmall">{text}</Text>
      <View style={styles.bar}>
        <ProgressBar label="Checklist progress" progress={fraction} />
      </View>
      <Button
        label="Untick all"
        icon={faRotateLeft}
        variant="outline"
        isPill
        disabled={doneCount === 0}
        onPress={untickItems}
      />
    </View>
  );
};

const ChecklistScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const event = useRecord('raceEvents', eventId);
  const items = useChecklistItems({ eventId });
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);

  if (!event) return <MissingRecordScreen table="raceEvents" noun="event" />;

  const copyItemsToTemplate = (templateId) => {
    const texts = items.map(({ text }) => text);
    dispatch(appendChecklistItems({ templateId }, texts));
    showToast({ message: 'Template saved' });
  };

  const menuItems = [
    items.length > 0 && {
      icon: faFloppyDisk,
      title: 'Save as a template',
      onPress: () => setIsSavingTemplate(true),
    },
    {
      icon: faListCheck,
      title: 'Manage templates',
      onPress: () => navigation.navigate('ChecklistTemplates'),
    },
  ];

  return (
    <>
      <ChecklistEditor
        parent={{ eventId }}
        title="Checklist"
        subtitle={event.name}
        menuItems={menuItems}
        toolbar={items.length > 0 && <ChecklistToolbar items={items} />}
      />
      {isSavingTemplate && (
        <TemplateFormSheet
          onSaved={copyItemsToTemplate}
          onClose={() => setIsSavingTemplate(false)}
        />
      )}
    </>
  );
};

const buildStyles = ({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { flex: 1 },
});

export default ChecklistScreen;
