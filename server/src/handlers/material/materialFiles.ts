import type { HttpHandler } from '../httpHandler';
import { handleDownload } from './handleDownload';
import { handleUpload } from './handleUpload';

export const handleMaterialFiles: HttpHandler = async (context, request, response) => {
  switch (request.method) {
    case 'GET':
    case 'HEAD':
      return handleDownload(context, request, response);
    case 'POST':
      return handleUpload(context, request, response);
    default:
      response.set('Allow', 'GET, HEAD, POST').sendStatus(405);
  }
};
