import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import useBottomInset from '../../hooks/useBottomInset';
import Header from '../layout/Header';
import Screen from '../layout/Screen';

export const LAP_BUTTON_HEIGHT = '48%';

const useKeepAwakeWhileFocused = () => {
  const { keepAwake } = useServices();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      keepAwake.acquireLock(tag);
      return () => keepAwake.releaseLock(tag);
    }, [keepAwake, tag]),
  );
};

/** A screen that stays awake and has no banner, so that its large button never moves. */
const TimerLayout = ({ children, ...headerProps }) => {
  const marginBottom = Math.max(useBottomInset(), SCREEN_GUTTER);
  useKeepAwakeWhileFocused();

  return (
    <Screen
      header={<Header backIcon={faChevronDown} {...headerProps} />}
      hasSyncBanner={false}
      hasRunningSessionBar={false}
    >
      <View style={[styles.content, { marginBottom }]}>{children}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
});

export default TimerLayout;
