import type { PdfReader } from './reader';

export const PDF_READERS: readonly PdfReader[] = [];
