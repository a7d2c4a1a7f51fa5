import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';

import BalanceCard from './BalanceCard';
import LedgerEntryFormSheet from './LedgerEntryFormSheet';
import LedgerFilters from './LedgerFilters';
import LedgerRow from './LedgerRow';
import { buildLedgerRows, filterLedgerRows } from '../../../domain/club/ledger';
import { groupByMonth } from '../../../domain/monthSections';
import { useRecordsByField } from '../../../hooks/useRecords';
import GroupedList from '../../layout/GroupedList';
import AddButton from '../../ui/AddButton';
import EmptyView from '../../ui/EmptyView';

const NO_FILTER = { year: null, category: null };

const getLedgerRows = weakMapMemoize(buildLedgerRows);

const FinancesSection = ({ club, roster }) => {
  const rows = getLedgerRows(useRecordsByField('ledgerEntries', 'clubId', club.id));
  const [filter, setFilter] = useState(NO_FILTER);
  // `{entry}` while the form is open. A new entry is undefined.
  const [form, setForm] = useState(null);
  const hasEntries = rows.length > 0;
  const filteredRows = filterLedgerRows(rows, filter);
  const clearFilter = () => setFilter(NO_FILTER);
  const openNewForm = () => setForm({});

  const header = hasEntries && (
    <>
      <BalanceCard
        club={club}
        roster={roster}
        balance={rows.at(-1).balance}
        filteredRows={filteredRows}
        year={filter.year}
      />
      <LedgerFilters rows={rows} filter={filter} onChange={setFilter} />
    </>
  );
  const emptyView = hasEntries ? (
    <EmptyView
      icon={faFilter}
      title="Nothing matches"
      message="No entry has this year and category."
      action={{ label: 'Clear filter', variant: 'outline', onPress: clearFilter }}
    />
  ) : (
    <EmptyView
      icon={faCoins}
      title="No entries yet"
      message="Record the club's income and expenses. Only admins and treasurers see them."
      action={{ label: 'Add your first entry', icon: faPlus, onPress: openNewForm }}
    />
  );

  return (
    <>
      <GroupedList
        header={header}
        sections={groupByMonth([...filteredRows].reverse())}
        renderRow={(row) => (
          <LedgerRow
            row={row}
            currency={club.currency}
            onPress={() => setForm({ entry: row.entry })}
          />
        )}
        emptyView={emptyView}
        hasAddButton={hasEntries}
      />
      {hasEntries && <AddButton label="Add an entry" onPress={openNewForm} />}
      {form && (
        <LedgerEntryFormSheet
          club={club}
          roster={roster}
          entry={form.entry}
          onSaved={form.entry ? undefined : clearFilter}
          onClose={() => setForm(null)}
        />
      )}
    </>
  );
};

export default FinancesSection;
