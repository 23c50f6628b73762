import { go } from '../navigation/go';

interface StaffDocument {
  title: string;
  /** A staff route that answers with a PDF. */
  path: string;
  filename: string;
}

export const openDocument = (document: StaffDocument): void => go('StaffDocument', document);

/** The same, with the choice between 4×6 and Letter paper. */
export const openLabel = (document: StaffDocument): void => go('StaffDocument', { ...document, kind: 'label' });
