import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import QrLabel from './QrLabel';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { renderLabelSheet } from '../../domain/labelSheet';
import useAsyncAction from '../../hooks/useAsyncAction';
import Card from '../cards/Card';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

const GearLabelCard = ({ item }) => {
  const { printing, sharing } = useServices();
  const labelRef = useRef(null);
  const { runAction, errorMessage } = useAsyncAction((action) => action());

  const shareLabel = async () =>
    sharing.shareFile({
      fileName: `QR ${item.name}.png`,
      mimeType: 'image/png',
      content: await labelRef.current.exportPng(),
      encoding: 'base64',
    });

  const printLabel = async () => printing.printHtml(await renderLabelSheet([item]));

  return (
    <Card>
      <QrLabel ref={labelRef} name={item.name} code={item.code} />
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <View style={styles.buttons}>
        <Button
          label="Share QR"
          icon={faArrowUpFromBracket}
          variant="outline"
          style={styles.button}
          onPress={() => runAction(shareLabel)}
        />
        <Button
          label="Print QR"
          icon={faPrint}
          style={styles.button}
          onPress={() => runAction(printLabel)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});

export default GearLabelCard;
