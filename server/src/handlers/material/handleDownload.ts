import { verifyDownloadQuery } from '../../services/material/downloadLinks';
import { readFileContent } from '../../services/material/fileStore';
import { readUndeletedMaterial } from '../../services/material/materialAccess';
import type { HttpHandler } from '../httpHandler';

// Shown in the phone's browser, where the user's language is unknown.
const UNAVAILABLE_TEXT = [
  'Bu havola endi ishlamaydi. Materialni Doira ilovasida qayta oching.',
  'Эта ссылка больше не работает. Откройте материал в приложении Doira ещё раз.',
  'This link no longer works. Open the material in the Doira app again.',
].join('\n\n');

export const handleDownload: HttpHandler = async (context, request, response) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  const materialId = verifyDownloadQuery(context, request.query);
  if (!materialId) {
    response.status(403).type('text').send(UNAVAILABLE_TEXT);
    return;
  }
  const file = (await readUndeletedMaterial(context, materialId))?.file;
  if (!file) {
    response.status(404).type('text').send(UNAVAILABLE_TEXT);
    return;
  }
  const content = await readFileContent(context, file);
  // The generic type keeps a browser from running an uploaded HTML or SVG file on this origin.
  response.attachment(file.name).type('application/octet-stream').send(content);
};
