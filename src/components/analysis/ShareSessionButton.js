import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faMessage } from '@fortawesome/free-solid-svg-icons/faMessage';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { formatSessionCsv } from '../../domain/lapImport/sessionCsv';
import { formatSessionText } from '../../domain/sessionText';
import { toDateString } from '../../utils/dates';
import MenuButton from '../modals/MenuButton';

const ShareSessionButton = ({ report }) => {
  const { session, laps } = report;
  const { sharing } = useServices();
  const showToast = useShowToast();

  const shareText = () => sharing.shareText(formatSessionText(report));

  const shareCsv = () =>
    sharing.shareFile({
      fileName: `${toDateString(session.startedAt)} ${session.label}.csv`,
      mimeType: 'text/csv',
      content: formatSessionCsv(session, laps),
    });

  const runShare = async (share) => {
    try {
      await share();
    } catch {
      showToast({
        message: "The session couldn't be shared.",
        action: { label: 'Retry', onPress: () => runShare(share) },
      });
    }
  };

  return (
    <MenuButton
      icon={faArrowUpFromBracket}
      label="Share"
      title="Share session"
      items={[
        {
          icon: faMessage,
          title: 'Share as text',
          subtitle: 'The result, figures and laps, for a message',
          onPress: () => runShare(shareText),
        },
        {
          icon: faFileCsv,
          title: 'Share as CSV',
          subtitle: 'For a spreadsheet, or to import in Rostrum',
          onPress: () => runShare(shareCsv),
        },
      ]}
    />
  );
};

export default ShareSessionButton;
