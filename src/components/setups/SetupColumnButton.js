import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import SetupPickerSheet from './SetupPickerSheet';
import { SPACING } from '../../constants/layout';
import useCarSetups from '../../hooks/useCarSetups';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The heading of a comparison column. It offers the car's other setups for that column. */
const SetupColumnButton = ({ label, setup, onChange }) => {
  const setups = useCarSetups(setup.carId);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${setup.name}`}
        style={styles.button}
        onPress={() => setIsPicking(true)}
      >
        <Text variant="control" color="onBrand" align="right" numberOfLines={2} style={styles.name}>
          {setup.name}
        </Text>
        <Icon icon={faChevronDown} size={10} color="onBrandSecondary" />
      </Touchable>
      {isPicking && (
        <SetupPickerSheet
          title={label}
          setups={setups}
          value={setup.id}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1, minWidth: 0 },
});

export default SetupColumnButton;
