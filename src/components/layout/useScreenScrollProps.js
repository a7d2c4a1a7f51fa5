import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { SCREEN_GUTTER } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useBottomInset from '../../hooks/useBottomInset';
import { syncNow } from '../../store/sync/syncThunks';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';

/** Returns the props of a screen's ScrollView or list: gutters, safe area and pull to refresh. */
const useScreenScrollProps = ({ hasAddButton = false, gap = 0 } = {}) => {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const addButtonSpace = hasAddButton ? ADD_BUTTON_SIZE + SCREEN_GUTTER : 0;
  const paddingBottom = useBottomInset() + SCREEN_GUTTER + addButtonSpace;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };

  return {
    contentContainerStyle: { flexGrow: 1, gap, padding: SCREEN_GUTTER, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.primary}
        colors={[colors.brand]}
        onRefresh={handleRefresh}
      />
    ),
  };
};

export default useScreenScrollProps;
