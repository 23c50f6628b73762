import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { LocalCopy } from './local-copy';

export const SHARE_LABEL: string = 'Share';

export const sharePdf = ({ uri, filename }: LocalCopy): Promise<void> =>
  shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: filename });

export async function printPdf({ uri }: LocalCopy): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // This is how iOS reports that the user closed the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
