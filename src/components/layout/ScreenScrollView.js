import { ScrollView } from 'react-native';

import useScreenScrollProps from './useScreenScrollProps';
import { SPACING } from '../../constants/layout';

/** A screen's scrolling column of cards. Use GroupedList when the row count is unbounded. */
const ScreenScrollView = ({ children }) => (
  <ScrollView {...useScreenScrollProps({ gap: SPACING.md })}>{children}</ScrollView>
);

export default ScreenScrollView;
