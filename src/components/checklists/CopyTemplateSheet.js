import { useDispatch, useSelector } from 'react-redux';

import TemplateRow from './TemplateRow';
import { STARTER_CHECKLISTS } from '../../constants/starterChecklists';
import { useShowToast } from '../../contexts/ToastContext';
import { appendChecklistItems, selectChecklistTemplates } from '../../store/checklists';
import { formatCount } from '../../utils/text';
import RowGroup from '../cards/RowGroup';
import Sheet from '../modals/Sheet';
import ListRow from '../ui/ListRow';
import SectionHeading from '../ui/SectionHeading';

/** Appends the items of a saved template or a starter list to the checklist of `parent`. */
const CopyTemplateSheet = ({ parent, onClose }) => {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const templates = useSelector(selectChecklistTemplates).filter(
    ({ id }) => id !== parent.templateId,
  );

  const copyTexts = (texts) => {
    const addedCount = dispatch(appendChecklistItems(parent, texts));
    showToast({
      message: addedCount > 0 ? `Added ${formatCount(addedCount, 'item')}` : 'Nothing new to add',
    });
    onClose();
  };

  return (
    <Sheet
      title="Copy from a template"
      subtitle="Items already on your list are skipped."
      onClose={onClose}
    >
      {templates.length > 0 && (
        <>
          <SectionHeading title="Your templates" />
          <RowGroup>
            {templates.map((template) => (
              <TemplateRow key={template.id} template={template} onPress={copyTexts} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title="Starter lists" />
      <RowGroup>
        {STARTER_CHECKLISTS.map(({ name, icon, texts }) => (
          <ListRow
            key={name}
            icon={icon}
            title={name}
            subtitle={formatCount(texts.length, 'item')}
            onPress={() => copyTexts(texts)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default CopyTemplateSheet;
