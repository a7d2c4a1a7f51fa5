import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import ErrorView from '../../components/ui/ErrorView';
import { SCREEN_GUTTER } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import { restoreSignIn } from '../../store/auth/authThunks';

const StartupErrorScreen = () => {
  const dispatch = useDispatch();
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={styles.screen}>
      <ErrorView
        title="Can't open your records"
        message="Rostrum couldn't read this phone's storage. Nothing was changed or removed."
        onRetry={() => dispatch(restoreSignIn())}
      />
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  screen: { flex: 1, padding: SCREEN_GUTTER, backgroundColor: colors.background },
});

export default StartupErrorScreen;
