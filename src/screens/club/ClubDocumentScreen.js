import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';

import DocumentFormSheet from '../../components/club/documents/DocumentFormSheet';
import DocumentViewer from '../../components/club/documents/DocumentViewer';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import DeleteRecordDialog from '../../components/modals/DeleteRecordDialog';
import MenuButton from '../../components/modals/MenuButton';
import IconButton from '../../components/ui/IconButton';
import { DOCUMENT_TYPES } from '../../constants/club';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { getMemberName } from '../../domain/club/members';
import useFileUri from '../../hooks/useFileUri';
import { useRecord } from '../../hooks/useRecords';
import useRoster from '../../hooks/useRoster';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const DocumentContent = ({ document, onDeleted }) => {
  const { sharing } = useServices();
  const showToast = useShowToast();
  const roster = useRoster(document.clubId);
  const file = useFileUri(document.path);
  const [isRenaming, setIsRenaming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { title, mime, uploadedBy, createdAt } = document;

  const shareDocument = () =>
    sharing
      .shareFile({
        fileName: `${title}.${DOCUMENT_TYPES[mime].extension}`,
        mimeType: mime,
        sourceUri: file.uri,
      })
      .catch(() => showToast({ message: "The document couldn't be shared." }));

  const menuItems = [
    { icon: faPen, title: 'Rename', onPress: () => setIsRenaming(true) },
    {
      icon: faTrashCan,
      title: 'Delete document',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  const header = (
    <Header
      title={title}
      subtitle={joinDetails(getMemberName(roster, uploadedBy), formatShortDate(createdAt))}
      actions={
        <>
          <IconButton
            icon={faArrowUpFromBracket}
            label="Share document"
            disabled={!file.uri}
            onPress={shareDocument}
          />
          {roster.isAdmin && <MenuButton title={title} items={menuItems} />}
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <DocumentViewer document={document} file={file} />
      {isRenaming && <DocumentFormSheet document={document} onClose={() => setIsRenaming(false)} />}
      {isDeleting && (
        <DeleteRecordDialog
          table="clubDocuments"
          record={document}
          noun="document"
          message="It's removed for every member."
          onDeleted={onDeleted}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

const ClubDocumentScreen = ({ navigation, route }) => {
  const document = useRecord('clubDocuments', route.params.documentId);
  if (!document) return <MissingRecordScreen table="clubDocuments" noun="document" />;

  return <DocumentContent document={document} onDeleted={() => navigation.goBack()} />;
};

export default ClubDocumentScreen;
