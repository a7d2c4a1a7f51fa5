import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';

import useChecklistItems from '../../hooks/useChecklistItems';
import { formatCount } from '../../utils/text';
import ListRow from '../ui/ListRow';

/** `onPress` receives the texts of the template's items. */
const TemplateRow = ({ template, hasChevron, onPress }) => {
  const items = useChecklistItems({ templateId: template.id });

  return (
    <ListRow
      icon={faListCheck}
      title={template.name}
      subtitle={formatCount(items.length, 'item')}
      hasChevron={hasChevron}
      onPress={() => onPress(items.map(({ text }) => text))}
    />
  );
};

export default TemplateRow;
