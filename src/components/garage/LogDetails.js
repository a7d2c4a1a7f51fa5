import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../constants/layout';
import { formatMinutes } from '../../domain/garage/runTime';
import { selectUser } from '../../store/auth/authSlice';
import { MISSING_FIGURE } from '../../utils/lapTimes';
import { formatMoney, toMinorUnits } from '../../utils/money';
import Card from '../cards/Card';
import FieldRow from '../forms/FieldRow';
import PhotoTiles from '../photos/PhotoTiles';
import PhotoViewer from '../photos/PhotoViewer';
import Figure from '../ui/Figure';
import SectionHeading from '../ui/SectionHeading';
import Text from '../ui/Text';

const TextSection = ({ title, text }) =>
  Boolean(text) && (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Text selectable>{text}</Text>
    </View>
  );

const LogDetails = ({ log: { cost, runMinutes, parts, notes, photoPaths } }) => {
  const { currency } = useSelector(selectUser);
  const [viewedPath, setViewedPath] = useState(null);

  return (
    <Card>
      <FieldRow>
        <Figure
          label="Cost"
          value={cost === null ? MISSING_FIGURE : formatMoney(toMinorUnits(cost), currency)}
        />
        <Figure
          label="Run time"
          value={runMinutes === null ? MISSING_FIGURE : formatMinutes(runMinutes)}
        />
      </FieldRow>
      <TextSection title="Parts used" text={parts.join('\n')} />
      <TextSection title="Notes" text={notes} />
      {photoPaths.length > 0 && <PhotoTiles paths={photoPaths} onPress={setViewedPath} />}
      {photoPaths.includes(viewedPath) && (
        <PhotoViewer
          paths={photoPaths}
          initialIndex={photoPaths.indexOf(viewedPath)}
          onClose={() => setViewedPath(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});

export default LogDetails;
