import { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;

/** Text inside a chart, centered vertically on `y`. */
const ChartLabel = ({ x, y, textAnchor, children }) => {
  const { colors } = useTheme();

  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={textAnchor}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={FONT_SIZE}
      fill={colors.secondaryText}
    >
      {children}
    </SvgText>
  );
};

export default ChartLabel;
