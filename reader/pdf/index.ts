// Imported first, so that the worker starts while this page evaluates pdf.js.
import './workerPort';

import { createPdfView } from './pdfView';
import { startReader } from '../page/startReader';

startReader(createPdfView);
