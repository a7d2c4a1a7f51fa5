import { useSelector } from 'react-redux';

import { selectChecklistItems } from '../store/checklists';

/** Returns the items of `{eventId}` or `{templateId}` in list order. */
const useChecklistItems = (parent) => useSelector((state) => selectChecklistItems(state, parent));

export default useChecklistItems;
