import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../cards/Card';
import Sheet from '../modals/Sheet';
import Figure from '../ui/Figure';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A Figure that opens its `explanation`. `missingReason` replaces the value there. */
const ExplainedFigure = ({ explanation, missingReason, style, ...figureProps }) => {
  const { label, value, color } = figureProps;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value}`}
        accessibilityHint="Explains this figure"
        style={style}
        onPress={() => setIsOpen(true)}
      >
        <Figure {...figureProps} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Card style={styles.explanation}>
            {!missingReason && (
              <Text variant="figureLarge" color={color}>
                {value}
              </Text>
            )}
            <Text>{explanation}</Text>
          </Card>
          {missingReason && <Notice tone="info">{missingReason}</Notice>}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  explanation: { gap: SPACING.xs },
});

export default ExplainedFigure;
