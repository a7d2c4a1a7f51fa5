import { act, screen } from '@testing-library/react-native';

import { openClubSection, renderClubApp } from '../../support/clubApp';
import { pressButton } from '../../support/renderApp';

const PDF_FILE = {
  uri: 'file:///cache/rules.pdf',
  name: 'Club_rules.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
};

const pickFile = async (file) => {
  const app = await renderClubApp({ role: 'admin' });
  app.services.documentPicker.pickDocument.mockResolvedValue(file);
  await openClubSection('Docs');
  await pressButton('Add your first document');
  return app;
};

const openUploadedPdf = async () => {
  const { services } = await pickFile(PDF_FILE);
  await pressButton('Upload');
  await pressButton(/Club rules/);
  return { services, pdfProps: services.pdfViewer.PdfView.mock.lastCall[0] };
};

test.each([
  [{ sizeBytes: 20 * 1024 * 1024 + 1 }, 'That file is larger than 20 MB.'],
  [{ mimeType: 'application/zip' }, 'Only PDF, JPEG and PNG files can be added.'],
  [{ sizeBytes: 0 }, "That file is damaged and can't be opened."],
])('refuses a picked file with %j', async (fields, expectedMessage) => {
  await pickFile({ ...PDF_FILE, ...fields });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows the progress of an upload', async () => {
  const { server } = await pickFile(PDF_FILE);
  jest.spyOn(server, 'handleRequest').mockImplementationOnce(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });

  await pressButton('Upload');

  expect(
    screen.getByRole('progressbar', { name: 'Upload of Club rules' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

test('shows the page number of a PDF', async () => {
  const { pdfProps } = await openUploadedPdf();

  act(() => pdfProps.onPageChange({ pageNumber: 2, pageCount: 5 }));

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('says so when the viewer cannot read a PDF', async () => {
  const { pdfProps } = await openUploadedPdf();

  act(() => pdfProps.onError(new Error('Load pdf failed')));

  expect(screen.getByText("Can't open this document")).toBeOnTheScreen();
});

test('shares a document under its title', async () => {
  const { services, pdfProps } = await openUploadedPdf();
  services.sharing.shareFile.mockResolvedValue();

  await pressButton('Share document');

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'Club rules.pdf',
    mimeType: 'application/pdf',
    sourceUri: pdfProps.uri,
  });
});
