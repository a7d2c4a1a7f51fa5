import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';

import BalanceCard from './BalanceCard';
import LedgerEntryFormSheet from './LedgerEntryFormSheet';
import LedgerFilters from './LedgerFilters';
import LedgerRow from './LedgerRow';
import { buildLedgerRows, filterLedgerRows } from '../../../domain/club/ledger';
import { groupByMonth } from '../../../domain/monthSections';
import { useRecordsByField } from '../../../hooks/useRecords';
import EmptyView from '../../ui/EmptyView';
import ClubRecordList from '../ClubRecordList';

const EMPTY_STATE = {
  icon: faCoins,
  title: 'No entries yet',
  message: "Record the club's income and expenses. Only admins and treasurers see them.",
  addLabel: 'Add your first entry',
};

const NO_FILTER = { year: null, category: null };

const getLedgerRows = weakMapMemoize(buildLedgerRows);

const FinancesSection = ({ club, roster }) => {
  const rows = getLedgerRows(useRecordsByField('ledgerEntries', 'clubId', club.id));
  const [filter, setFilter] = useState(NO_FILTER);
  // `{entry}` while the form is open. `entry` is undefined for a new one.
  const [form, setForm] = useState(null);
  const hasEntries = rows.length > 0;
  const filteredRows = filterLedgerRows(rows, filter);
  const clearFilter = () => setFilter(NO_FILTER);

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

  return (
    <>
      <ClubRecordList
        header={header}
        sections={groupByMonth([...filteredRows].reverse())}
        renderRow={(row) => (
          <LedgerRow
            row={row}
            currency={club.currency}
            onPress={() => setForm({ entry: row.entry })}
          />
        )}
        hasRecords={hasEntries}
        emptyState={EMPTY_STATE}
        noMatchView={
          <EmptyView
            icon={faFilter}
            title="Nothing matches"
            message="No entry has this year and category."
            action={{ label: 'Clear filter', variant: 'outline', onPress: clearFilter }}
          />
        }
        addLabel="Add an entry"
        onAdd={() => setForm({})}
      />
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
