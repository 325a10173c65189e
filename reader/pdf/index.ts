import { createPdfView } from './pdfView';
import { startReader } from '../page/startReader';

startReader(createPdfView);
