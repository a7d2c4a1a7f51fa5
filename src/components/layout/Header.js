import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/**
 * The green bar. A tab has a large title; any other screen has a back button. `actions` follow
 * the title, and `children` extend the bar below it.
 */
const Header = ({
  title,
  subtitle,
  isTab = false,
  backIcon = faChevronLeft,
  actions,
  children,
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        {!isTab && <IconButton icon={backIcon} label="Back" onPress={() => navigation.goBack()} />}
        <View style={[styles.titles, isTab && styles.tabTitles]}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="onBrand"
            numberOfLines={1}
            style={isTab && styles.tabTitle}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onBrandSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children && <View style={styles.extension}>{children}</View>}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  header: { backgroundColor: colors.brand },
  titleRow: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingRight: SPACING.sm },
  tabTitles: { paddingLeft: SPACING.md },
  tabTitle: { textTransform: 'uppercase' },
  extension: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.md },
});

export default Header;
