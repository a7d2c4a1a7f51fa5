import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { Portal } from 'react-native-paper';

import { useOverlayRegistration } from '../../contexts/OverlayContext';
import { useTheme } from '../../contexts/ThemeContext';

const ANIMATIONS = {
  slide: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
};

/**
 * The base of sheets and dialogs. It renders in a portal, not in a native modal: iOS presents
 * one modal at a time, and a sheet has to open dialogs, pickers and other sheets.
 *
 * A portal does not inherit the context of its screen. `onDismiss` handles the backdrop and
 * Android's back button; `onHidden` follows the exit animation.
 */
const Overlay = ({
  label,
  animation = 'slide',
  isVisible,
  onDismiss,
  onHidden,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const isTopmost = useOverlayRegistration(isVisible);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <ReactNativeModal
        {...ANIMATIONS[animation]}
        isVisible={isVisible}
        coverScreen={false}
        animationInTiming={220}
        animationOutTiming={180}
        backdropTransitionOutTiming={180}
        backdropColor={colors.black}
        backdropOpacity={0.55}
        useNativeDriver
        useNativeDriverForBackdrop
        style={styles.modal}
        onBackdropPress={onDismiss}
        onBackButtonPress={onDismiss}
        onModalHide={onHidden}
      >
        <KeyboardAvoidingView
          role="dialog"
          aria-label={label}
          aria-hidden={!isTopmost}
          behavior="padding"
          style={[styles.content, !isVisible && styles.closing, style]}
          onAccessibilityEscape={onDismiss}
        >
          {children}
        </KeyboardAvoidingView>
      </ReactNativeModal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});

export default Overlay;
