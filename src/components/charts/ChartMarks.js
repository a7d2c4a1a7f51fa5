// The marks that both the plot and its legend draw. `color` is a key of `theme.colors`.
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

export const ChartLine = ({ path, color, isDashed = false, isThin = false }) => {
  const { colors } = useTheme();

  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={isThin ? 1 : 2.25}
      strokeLinejoin="round"
      strokeDasharray={isDashed ? '4 3' : undefined}
    />
  );
};

export const ChartDot = ({ x, y, radius, color, isHollow = false }) => {
  const { colors } = useTheme();

  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={isHollow ? colors.surface : colors[color]}
      stroke={colors[color]}
      strokeWidth={1.5}
    />
  );
};
