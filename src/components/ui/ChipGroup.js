import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from './Button';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';

const VARIANTS = { selected: 'primary', unselected: 'outline' };
const VARIANTS_ON_BRAND = { selected: 'solidOnBrand', unselected: 'outlineOnBrand' };

/**
 * A single choice among `options` (`{value, label}`). The chips wrap, or with `isScrollable`
 * form one row that extends over the screen gutter.
 */
const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
  isOnBrand = false,
}) => {
  const variants = isOnBrand ? VARIANTS_ON_BRAND : VARIANTS;
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  const scrollToChip = ({ nativeEvent: { layout } }) => {
    const overflow = layout.x + layout.width + SCREEN_GUTTER - windowWidth;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
  };

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, isScrollable ? styles.singleRow : styles.wrappingRows]}
    >
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? variants.selected : variants.unselected}
          isPill
          onLayout={option.value === value ? scrollToChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: SPACING.sm },
  singleRow: { paddingHorizontal: SCREEN_GUTTER },
  wrappingRows: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
});

export default ChipGroup;
