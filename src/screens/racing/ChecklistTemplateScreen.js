import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import ChecklistEditor from '../../components/checklists/ChecklistEditor';
import TemplateFormSheet from '../../components/checklists/TemplateFormSheet';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import { useRecord } from '../../hooks/useRecords';
import { deleteRecord } from '../../store/records/recordThunks';

const ChecklistTemplateScreen = ({ navigation, route }) => {
  const { templateId } = route.params;
  const dispatch = useDispatch();
  const template = useRecord('checklistTemplates', templateId);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  if (!template) return <MissingRecordScreen table="checklistTemplates" noun="template" />;

  const deleteTemplate = () => {
    navigation.goBack();
    dispatch(deleteRecord('checklistTemplates', template));
  };

  return (
    <>
      <ChecklistEditor
        parent={{ templateId }}
        title={template.name}
        subtitle="Checklist template"
        menuItems={[
          { icon: faPen, title: 'Rename template', onPress: () => setOpenOverlay('rename') },
          {
            icon: faTrashCan,
            title: 'Delete template',
            isDestructive: true,
            onPress: () => setOpenOverlay('delete'),
          },
        ]}
      />
      {openOverlay === 'rename' && <TemplateFormSheet template={template} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${template.name}?`}
          message="Checklists that were copied from it stay as they are."
          confirmLabel="Delete template"
          onConfirm={deleteTemplate}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};

export default ChecklistTemplateScreen;
