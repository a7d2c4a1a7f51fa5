import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { countLabelPages, renderLabelSheet } from '../../domain/labelSheet';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../modals/ConfirmDialog';

const PrintLabelsDialog = ({ items, onClose }) => {
  const { printing } = useServices();
  const [abortController] = useState(() => new AbortController());
  const pageCount = countLabelPages(items.length);

  const printLabels = async () => {
    const html = await renderLabelSheet(items, abortController.signal);
    if (html) await printing.printHtml(html);
  };

  const handleClose = () => {
    abortController.abort();
    onClose();
  };

  return (
    <ConfirmDialog
      title={`Print ${formatCount(items.length, 'label')}?`}
      message={`One QR label for each item in this list, on ${formatCount(pageCount, 'page')}. Search or pick a category to change the list.`}
      confirmLabel="Print"
      isDestructive={false}
      onConfirm={printLabels}
      onClose={handleClose}
    />
  );
};

export default PrintLabelsDialog;
