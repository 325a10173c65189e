import { createEpubView } from './epubView';
import { startReader } from '../page/startReader';

startReader(createEpubView);
