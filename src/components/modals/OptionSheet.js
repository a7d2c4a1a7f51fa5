import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';

import MenuSheet from './MenuSheet';
import Icon from '../ui/Icon';

/** A single choice among `options`: `{value, label, subtitle?, icon?}`. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => {
  const items = options.map((option) => ({
    role: 'radio',
    'aria-checked': option.value === value,
    icon: option.icon,
    title: option.label,
    subtitle: option.subtitle,
    trailing: option.value === value && <Icon icon={faCheck} color="primary" />,
    onPress: () => onChange(option.value),
  }));

  return <MenuSheet title={title} items={items} onClose={onClose} />;
};

export default OptionSheet;
