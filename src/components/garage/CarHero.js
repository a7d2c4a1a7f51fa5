import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import CarCover from './CarCover';
import { POWER_TYPES } from '../../constants/garage';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { sumCostMinorUnits } from '../../domain/garage/carSummary';
import { formatRunTime } from '../../domain/garage/runTime';
import useThemedStyles from '../../hooks/useThemedStyles';
import { selectUser } from '../../store/auth/authSlice';
import {
  selectCarLogs,
  selectCarRunMinutes,
  selectCarSessions,
} from '../../store/garage/garageSelectors';
import { formatMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { getOptionLabel, joinDetails } from '../../utils/text';
import Button from '../ui/Button';
import Figure from '../ui/Figure';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

const MIN_ROUNDED_MINOR_UNITS = 10_000;
const WHOLE_UNIT_OPTIONS = { minimumFractionDigits: 0, maximumFractionDigits: 0 };

const CarFigures = ({ carId }) => {
  const styles = useThemedStyles(buildStyles);
  const { currency } = useSelector(selectUser);
  const logs = useSelector((state) => selectCarLogs(state, carId));
  const runMinutes = useSelector((state) => selectCarRunMinutes(state, carId));
  const sessionCount = useSelector((state) => selectCarSessions(state, carId).length);
  const costMinorUnits = useMemo(() => sumCostMinorUnits(logs), [logs]);
  const costOptions = costMinorUnits >= MIN_ROUNDED_MINOR_UNITS ? WHOLE_UNIT_OPTIONS : {};
  const figures = [
    { label: 'Run time', value: formatRunTime(runMinutes) },
    { label: 'Spent', value: formatMoney(costMinorUnits, currency, costOptions) },
    { label: sessionCount === 1 ? 'Session' : 'Sessions', value: formatNumber(sessionCount) },
  ];

  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Figure key={label} label={label} value={value} isOnBrand style={styles.figure} />
      ))}
    </View>
  );
};

/** The top of the car screen. `children` follow the figures. */
const CarHero = ({ car, children }) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const powerType = getOptionLabel(POWER_TYPES, car.powerType);

  return (
    <View style={styles.hero}>
      <CarCover car={car} />
      <View style={styles.details}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <Text role="heading" variant="title" color="onBrand" numberOfLines={3}>
              {car.name}
            </Text>
            <Text variant="caption" color="onBrandSecondary" numberOfLines={3}>
              {joinDetails(car.make, car.scale, powerType, car.chassis)}
            </Text>
          </View>
          <Button
            label="Setup lab"
            icon={faSliders}
            variant="outlineOnBrand"
            isPill
            onPress={() => navigation.navigate('SetupLab', { carId: car.id })}
          />
        </View>
        <View style={styles.row}>
          <CarFigures carId={car.id} />
          <IconButton
            icon={faChartLine}
            label="Progress"
            backgroundColor="brandRaised"
            onPress={() => navigation.navigate('Progress', { carId: car.id })}
          />
        </View>
        {children}
      </View>
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  hero: { backgroundColor: colors.brand },
  details: {
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});

export default CarHero;
