import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import ErrorView from '../../components/ui/ErrorView';
import { SCREEN_GUTTER } from '../../constants/layout';
import useAsyncAction from '../../hooks/useAsyncAction';
import useThemedStyles from '../../hooks/useThemedStyles';
import { selectAuth } from '../../store/auth/authSlice';
import { discardCredentials, restoreSignIn } from '../../store/auth/authThunks';

const StartupErrorScreen = () => {
  const dispatch = useDispatch();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { errorCode } = useSelector(selectAuth);
  const { runAction, errorMessage } = useAsyncAction(dispatch);
  const signInAction = { label: 'Sign in again', onPress: () => runAction(discardCredentials()) };

  return (
    <View style={[styles.screen, { borderTopWidth: insets.top }]}>
      <ErrorView
        title="Can't open your records"
        message={
          errorMessage ??
          "Rostrum couldn't read this phone's storage. Nothing was changed or removed."
        }
        onRetry={() => runAction(restoreSignIn())}
        secondaryAction={errorCode === 'unreadable_credentials' && signInAction}
      />
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  // The top border is the background of the status bar, whose text is light.
  screen: {
    flex: 1,
    padding: SCREEN_GUTTER,
    borderColor: colors.brand,
    backgroundColor: colors.background,
  },
});

export default StartupErrorScreen;
