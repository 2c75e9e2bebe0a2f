import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from '../sharing';

/** In points. Android takes the margins from the page's CSS. */
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Renders the page and hands it to the share sheet. The printer's own copy is gone before the sheet opens. */
export const sendPdf = async (name: string, html: string): Promise<void> => {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  const bytes = await printed.bytes().finally(() => printed.delete());
  await shareFile(name, 'application/pdf', [bytes]);
};
