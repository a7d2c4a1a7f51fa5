import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { sort } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { getEntryYear, getLedgerCategory } from '../../../domain/club/ledger';
import OptionSheet from '../../modals/OptionSheet';
import Button from '../../ui/Button';

/** A null `value` stands for every option and is shown as `allLabel`. */
const FilterButton = ({ title, icon, allLabel, valueLabel, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={value ? valueLabel : allLabel}
        icon={icon}
        variant={value ? 'primary' : 'outline'}
        isPill
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: allLabel, icon }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** Offers the years and categories that occur in `rows`. */
const LedgerFilters = ({ rows, filter, onChange }) => {
  const years = [...new Set(rows.map(({ entry }) => getEntryYear(entry)))].reverse();
  const categories = [...new Set(rows.map(({ entry }) => entry.category))].map(getLedgerCategory);

  return (
    <View style={styles.filters}>
      <FilterButton
        title="Year"
        icon={faCalendarDays}
        allLabel="All years"
        valueLabel={filter.year}
        options={years.map((year) => ({ value: year, label: year, icon: faCalendarDays }))}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
      <FilterButton
        title="Category"
        icon={faTag}
        allLabel="All categories"
        valueLabel={getLedgerCategory(filter.category).label}
        options={sort(categories, (category) => category.label)}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});

export default LedgerFilters;
