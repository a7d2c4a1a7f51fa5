import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const TONES = {
  info: { background: 'muted', iconColor: 'primary', defaultIcon: faCircleInfo },
  warning: { background: 'warningBackground', iconColor: 'warningText', defaultIcon: faCircleInfo },
  danger: {
    background: 'dangerBackground',
    iconColor: 'danger',
    defaultIcon: faTriangleExclamation,
  },
};

/** An inline hint or error. `children` is text, and `action` is `{label, onPress}`. */
const Notice = ({ tone = 'warning', icon, action, children }) => {
  const { colors } = useTheme();
  const { background, iconColor, defaultIcon } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? defaultIcon} size={20} color={iconColor} />
      <Text role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
        {children}
      </Text>
      {action && <Button variant="outline" isPill {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
});

export default Notice;
