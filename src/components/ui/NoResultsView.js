import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';

import EmptyView from './EmptyView';

const NoResultsView = ({ onClear }) => (
  <EmptyView
    icon={faMagnifyingGlass}
    title="Nothing matches"
    message="Try another word, or clear the filter to see everything."
    action={{ label: 'Clear filter', variant: 'outline', onPress: onClear }}
  />
);

export default NoResultsView;
