import { SectionList, View } from 'react-native';

import useScreenScrollProps from './useScreenScrollProps';
import { RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import SectionHeading from '../ui/SectionHeading';

/**
 * A screen's virtualized list, in which each section looks like a RowGroup. `sections` is
 * `[{key, title?, data}]`, and each item has an `id`. `header` scrolls with the rows.
 */
const GroupedList = ({ sections, renderRow, header, emptyView, hasAddButton, ...listProps }) => {
  const styles = useThemedStyles(buildStyles);

  const renderItem = ({ item, index, section }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === section.data.length - 1 && styles.lastRow,
      ]}
    >
      {renderRow(item, index)}
    </View>
  );

  const renderSectionHeader = ({ section: { title } }) =>
    title ? <SectionHeading title={title} style={styles.heading} /> : null;

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyView ? <View style={styles.empty}>{emptyView}</View> : null}
      {...useScreenScrollProps({ hasAddButton })}
      {...listProps}
    />
  );
};

const buildStyles = ({ colors }) => ({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
  empty: { flexGrow: 1 },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default GroupedList;
