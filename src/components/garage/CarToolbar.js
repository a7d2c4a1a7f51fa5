import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CarActions from './CarActions';
import { SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

// The scroll offsets between which each layer fades in.
const BACKGROUND_FADE_RANGE = [40, 120];
const TITLE_FADE_RANGE = [130, 170];

/** Floats over the hero, and turns into a titled bar as the Animated `scrollOffset` grows. */
const CarToolbar = ({ car, scrollOffset }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);
  const buildFadeStyle = (inputRange) => ({
    opacity: scrollOffset.interpolate({ inputRange, outputRange: [0, 1], extrapolate: 'clamp' }),
  });

  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + SPACING.xs }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, buildFadeStyle(BACKGROUND_FADE_RANGE)]}
      />
      <IconButton
        icon={faChevronLeft}
        label="Back"
        backgroundColor="scrim"
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, buildFadeStyle(TITLE_FADE_RANGE)]}>
        <Text variant="heading" color="onBrand" numberOfLines={1}>
          {car.name}
        </Text>
      </Animated.View>
      <IconButton
        icon={faMagnifyingGlass}
        label="Search history"
        backgroundColor="scrim"
        onPress={() => navigation.navigate('HistorySearch', { carId: car.id })}
      />
      <CarActions car={car} />
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  background: { backgroundColor: colors.brand },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
});

export default CarToolbar;
