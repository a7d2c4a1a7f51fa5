import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import PitBoxArtwork from '../../components/artwork/PitBoxArtwork';
import GearFormSheet from '../../components/gear/GearFormSheet';
import GearRow from '../../components/gear/GearRow';
import PrintLabelsDialog from '../../components/gear/PrintLabelsDialog';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import AddButton from '../../components/ui/AddButton';
import Button from '../../components/ui/Button';
import ChipGroup from '../../components/ui/ChipGroup';
import EmptyView from '../../components/ui/EmptyView';
import IconButton from '../../components/ui/IconButton';
import LoadingView from '../../components/ui/LoadingView';
import NoResultsView from '../../components/ui/NoResultsView';
import SearchInput from '../../components/ui/SearchInput';
import { SPACING } from '../../constants/layout';
import { buildGearIndex, searchGear } from '../../domain/gearSearch';
import { useIsTableLoaded, useRecords } from '../../hooks/useRecords';

const ALL_CATEGORIES_OPTION = { value: null, label: 'All' };

const GearScreen = ({ navigation }) => {
  const items = useRecords('gearItems');
  const isLoaded = useIsTableLoaded('gearItems');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  const gearIndex = useMemo(() => buildGearIndex(items), [items]);
  const sections = useMemo(
    () => searchGear(gearIndex, { query, category }),
    [gearIndex, query, category],
  );
  const hasItems = items.length > 0;
  const hasResults = sections.some(({ data }) => data.length > 0);

  // A category has no chip after its last item is removed, so it must stop filtering.
  if (category !== null && !gearIndex.some(({ value }) => value === category)) setCategory(null);

  const openItem = useCallback(
    (gearId) => navigation.navigate('GearItem', { gearId }),
    [navigation],
  );
  const openScanner = () => navigation.navigate('Scanner');
  const openForm = () => setIsAdding(true);

  const clearFilter = () => {
    setQuery('');
    setCategory(null);
  };

  const renderEmptyView = () => {
    if (hasItems) return <NoResultsView onClear={clearFilter} />;
    if (!isLoaded) return <LoadingView />;
    return (
      <EmptyView
        artwork={<PitBoxArtwork />}
        title="Your pit box is empty"
        message="Track batteries, tools and spares, and find each one by its QR label."
        action={{ label: 'Add your first item', icon: faPlus, onPress: openForm }}
      />
    );
  };

  const actions = (
    <>
      {hasItems && (
        <IconButton
          icon={faPrint}
          label="Print labels"
          disabled={!hasResults}
          onPress={() => setIsPrinting(true)}
        />
      )}
      <Button
        label="Scan"
        icon={faQrcode}
        variant="outlineOnBrand"
        isPill
        style={styles.scanButton}
        onPress={openScanner}
      />
    </>
  );
  const header = (
    <Header title="Gear" isTab actions={actions}>
      {hasItems && (
        <>
          <SearchInput
            label="Search gear"
            value={query}
            style={styles.search}
            onChange={setQuery}
          />
          <ChipGroup
            label="Category"
            options={[ALL_CATEGORIES_OPTION, ...gearIndex]}
            value={category}
            isScrollable
            isOnBrand
            onChange={setCategory}
          />
        </>
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      <GroupedList
        key={category}
        sections={sections}
        renderRow={(item) => <GearRow item={item} onOpen={openItem} />}
        emptyView={renderEmptyView()}
        hasAddButton={hasItems}
        keyboardDismissMode="on-drag"
      />
      {hasItems && <AddButton label="Add an item" onPress={openForm} />}
      {isAdding && (
        <GearFormSheet category={category} onSaved={openItem} onClose={() => setIsAdding(false)} />
      )}
      {isPrinting && (
        <PrintLabelsDialog
          items={sections.flatMap(({ data }) => data)}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scanButton: { marginLeft: SPACING.xs, marginRight: SPACING.md },
  search: { marginBottom: SPACING.sm },
});

export default GearScreen;
