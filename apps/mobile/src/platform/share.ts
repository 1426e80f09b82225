import { PAGE_MARGIN_POINTS, type Paper, PAPER_POINTS, type Printable } from '@baker/paperwork';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function sharePdf({ fileName, html }: Printable, paper: Paper): Promise<void> {
  const margin = PAGE_MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_POINTS[paper],
    // iOS takes its margins from here, and Android from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  // The printed file has a random name, and the client sees the name.
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
}

export async function shareCsv({ fileName, text }: { fileName: string; text: string }): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: fileName,
  });
}

export async function shareText(message: string): Promise<'shared' | 'dismissed' | 'copied'> {
  const { action } = await Share.share({ message });
  return action === 'dismissedAction' ? 'dismissed' : 'shared';
}
