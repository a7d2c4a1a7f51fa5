import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { formatLedgerCsv, sumLedgerRows } from '../../../domain/club/ledger';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import Card from '../../cards/Card';
import Button from '../../ui/Button';
import Figure from '../../ui/Figure';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';

// Widths in points: of one character of the large figure, and of the button, gutters and padding.
const LARGE_CHARACTER_WIDTH = 20;
const RESERVED_WIDTH = 168;

/** `balance` is that of the whole ledger. The totals and the export cover `filteredRows`. */
const BalanceCard = ({ club: { currency }, roster, balance, filteredRows, year }) => {
  const { sharing } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { income, expenses } = sumLedgerRows(filteredRows);
  const balanceText = formatMoney(balance, currency);
  const largeWidth = balanceText.length * LARGE_CHARACTER_WIDTH * fontScale;
  const labelSuffix = year ? ` ${year}` : '';

  const { runAction: exportCsv, errorMessage } = useAsyncAction(() =>
    sharing.shareFile({
      fileName: `club-ledger-${year ?? getToday()}.csv`,
      mimeType: 'text/csv',
      content: formatLedgerCsv(filteredRows, { currency, roster }),
    }),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible role="group" aria-label={`Balance: ${balanceText}`} style={styles.balance}>
          <Text variant="label" color="secondaryText">
            Balance
          </Text>
          <Text
            variant={largeWidth <= width - RESERVED_WIDTH ? 'figureLarge' : 'title'}
            color={balance < 0 ? 'danger' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {balanceText}
          </Text>
        </View>
        <Button
          label="Export CSV"
          variant="outline"
          isPill
          disabled={filteredRows.length === 0}
          onPress={exportCsv}
        />
      </View>
      <View style={styles.row}>
        <Figure
          label={`Income${labelSuffix}`}
          value={formatMoney(income, currency)}
          color="faster"
          style={styles.total}
        />
        <Figure
          label={`Expenses${labelSuffix}`}
          value={formatMoney(expenses, currency)}
          style={styles.total}
        />
      </View>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  balance: { flexGrow: 1, flexShrink: 1 },
  total: { flexGrow: 1, minWidth: '45%' },
});

export default BalanceCard;
