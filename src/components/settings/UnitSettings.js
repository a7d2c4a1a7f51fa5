import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faRuler } from '@fortawesome/free-solid-svg-icons/faRuler';
import { useState } from 'react';

import RowGroup from '../cards/RowGroup';
import CurrencySheet, { getCurrencyLabel } from '../modals/CurrencySheet';
import ChipGroup from '../ui/ChipGroup';
import ListRow from '../ui/ListRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'mm' },
  { value: 'imperial', label: 'in' },
];

/** `onChange` receives the changed fields of `user`. */
const UnitSettings = ({ user, onChange }) => {
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={faRuler}
          title="Lengths"
          subtitle="In setups"
          trailing={
            <ChipGroup
              label="Lengths"
              options={UNIT_OPTIONS}
              value={user.units}
              onChange={(units) => onChange({ units })}
            />
          }
        />
        <ListRow
          icon={faCoins}
          title="Currency"
          subtitle={getCurrencyLabel(user.currency)}
          hasChevron
          onPress={() => setIsChoosingCurrency(true)}
        />
      </RowGroup>
      {isChoosingCurrency && (
        <CurrencySheet
          subtitle="For the costs in your logs. Amounts aren't converted."
          value={user.currency}
          onChange={(currency) => onChange({ currency })}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </>
  );
};

export default UnitSettings;
