import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { RADIUS } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { wrapText } from '../../utils/wrapText';

// Six points for each of the 29 modules of an `rcm:` code.
const CODE_SIZE = 174;
// At least four modules of the coarsest QR code, which has 21.
const QUIET_ZONE = 34;
const LABEL_WIDTH = CODE_SIZE + 2 * QUIET_ZONE;
const FONT_SIZE = 16;
const LINE_HEIGHT = 20;
const TEXT_PADDING = 12;

/**
 * An item's QR code above its name, black on white in both themes. It is one drawing, so that
 * `ref.current.exportPng()` can resolve to the whole label as base64.
 */
const QrLabel = ({ ref, name, code }) => {
  const { black, white } = useTheme().colors;
  const svgRef = useRef(null);
  const lines = wrapText(name, (LABEL_WIDTH - 2 * TEXT_PADDING) / FONT_SIZE);
  const height = LABEL_WIDTH + lines.length * LINE_HEIGHT + TEXT_PADDING;

  useImperativeHandle(ref, () => ({
    exportPng: async () => {
      const base64 = await new Promise((resolve) => svgRef.current.toDataURL(resolve));
      if (!base64) throw new Error('Svg.toDataURL returned no image data');
      return base64;
    },
  }));

  return (
    <View accessible role="img" aria-label={`QR label for ${name}`} style={styles.label}>
      <Svg ref={svgRef} width={LABEL_WIDTH} height={height}>
        <Rect width={LABEL_WIDTH} height={height} fill={white} />
        <G transform={`translate(${QUIET_ZONE} ${QUIET_ZONE})`}>
          <QRCode value={code} size={CODE_SIZE} color={black} backgroundColor={white} />
        </G>
        {lines.map((line, index) => (
          <SvgText
            key={index}
            x={LABEL_WIDTH / 2}
            y={LABEL_WIDTH + TEXT_PADDING + index * LINE_HEIGHT}
            textAnchor="middle"
            fontFamily={`${FONT_FAMILIES.semiBold}, sans-serif`}
            fontSize={FONT_SIZE}
            fill={black}
          >
            {line}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { alignSelf: 'center', borderRadius: RADIUS.input, overflow: 'hidden' },
});

export default QrLabel;
