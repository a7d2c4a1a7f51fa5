import { View } from 'react-native';

import { formatLedgerAmount, getLedgerCategory } from '../../../domain/club/ledger';
import { formatDayOfYear } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

const LedgerRow = ({ row: { entry, signedAmount, balance }, currency, onPress }) => {
  const category = getLedgerCategory(entry.category);
  const isIncome = entry.kind === 'income';
  const balanceText = formatLedgerAmount(balance, currency);

  return (
    <ListRow
      icon={category.icon}
      title={entry.note || category.label}
      subtitle={joinDetails(formatDayOfYear(entry.date), entry.note && category.label)}
      trailing={
        <View>
          <Text variant="figureSmall" color={isIncome ? 'faster' : 'text'} align="right">
            {`${isIncome ? '+' : ''}${formatLedgerAmount(signedAmount, currency)}`}
          </Text>
          <Text
            aria-label={`Balance ${balanceText}`}
            variant="caption"
            color="secondaryText"
            align="right"
          >
            {balanceText}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
};

export default LedgerRow;
