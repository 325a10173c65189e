import type { TextRecognizer } from '../textRecognizer';

export const textRecognizer: TextRecognizer = {};
