import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import TemplateFormSheet from '../../components/checklists/TemplateFormSheet';
import TemplateRow from '../../components/checklists/TemplateRow';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import AddButton from '../../components/ui/AddButton';
import EmptyView from '../../components/ui/EmptyView';
import LoadingView from '../../components/ui/LoadingView';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { selectChecklistTemplates } from '../../store/checklists';

const ChecklistTemplatesScreen = ({ navigation }) => {
  const templates = useSelector(selectChecklistTemplates);
  const isLoaded = useIsTableLoaded('checklistTemplates');
  const [isAdding, setIsAdding] = useState(false);
  const openForm = () => setIsAdding(true);
  const openTemplate = (templateId) => navigation.navigate('ChecklistTemplate', { templateId });

  const emptyView = (
    <EmptyView
      icon={faListCheck}
      title="No templates yet"
      message="Write a checklist once, and copy it into every event."
      action={{ label: 'Add your first template', icon: faPlus, onPress: openForm }}
    />
  );

  return (
    <Screen header={<Header title="Checklist templates" />}>
      <GroupedList
        sections={[{ key: 'templates', data: templates }]}
        renderRow={(template) => (
          <TemplateRow template={template} hasChevron onPress={() => openTemplate(template.id)} />
        )}
        emptyView={isLoaded ? emptyView : <LoadingView />}
        hasAddButton
      />
      {templates.length > 0 && <AddButton label="Add a template" onPress={openForm} />}
      {isAdding && <TemplateFormSheet onSaved={openTemplate} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
};

export default ChecklistTemplatesScreen;
