import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import DocumentFormSheet from './DocumentFormSheet';
import DocumentRow from './DocumentRow';
import { DOCUMENT_TYPES } from '../../../constants/club';
import { useServices } from '../../../contexts/ServicesContext';
import { suggestDocumentTitle, validateDocumentFile } from '../../../domain/club/documents';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useRecordsByField } from '../../../hooks/useRecords';
import { importFile } from '../../../store/localFiles';
import { formatCount } from '../../../utils/text';
import Notice from '../../ui/Notice';
import ClubRecordList from '../ClubRecordList';

const EMPTY_STATE = {
  icon: faFileLines,
  title: 'No documents yet',
  message: 'Admins share rules, results and track plans, as PDFs or images up to 20\u00A0MB.',
  addLabel: 'Add your first document',
};

const DocumentsSection = ({ club, roster }) => {
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const documents = useRecordsByField('clubDocuments', 'clubId', club.id);
  const [newDocumentValues, setNewDocumentValues] = useState(null);

  const { runAction: pickDocument, errorMessage } = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument(Object.keys(DOCUMENT_TYPES));
    if (!file) return;
    validateDocumentFile(file);
    setNewDocumentValues({
      clubId: club.id,
      uploadedBy: roster.userId,
      title: suggestDocumentTitle(file.name),
      mime: file.mimeType,
      sizeBytes: file.sizeBytes,
      path: await dispatch(importFile(file.uri)),
    });
  });

  return (
    <>
      <ClubRecordList
        header={errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
        sections={[
          {
            key: 'documents',
            title: formatCount(documents.length, 'document'),
            data: sort(documents, (document) => document.createdAt).reverse(),
          },
        ]}
        renderRow={(document) => <DocumentRow document={document} />}
        hasRecords={documents.length > 0}
        emptyState={EMPTY_STATE}
        addLabel="Add a document"
        onAdd={roster.isAdmin && pickDocument}
      />
      {newDocumentValues && (
        <DocumentFormSheet
          newDocumentValues={newDocumentValues}
          onClose={() => setNewDocumentValues(null)}
        />
      )}
    </>
  );
};

export default DocumentsSection;
