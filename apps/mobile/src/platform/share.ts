import { PAGE_MARGIN_POINTS, type Paper, PAPER_POINTS, type Printable } from '@baker/paperwork';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import { sharingFolder } from './leftovers';

async function shareFile(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
  type: SharingOptions,
): Promise<void> {
  const file = new File(sharingFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}

export async function sharePdf({ fileName, html }: Printable, paper: Paper): Promise<void> {
  const margin = PAGE_MARGIN_POINTS;
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    ...PAPER_POINTS[paper],
    // iOS takes its margins from here, and Android from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  if (base64 === undefined) throw new Error('The PDF could not be made.');
  // The printed file has a random name, and Expo Go on Android may not move or share it, so it is written anew.
  await shareFile(fileName, base64, 'base64', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function shareCsv({ fileName, text }: { fileName: string; text: string }): Promise<void> {
  return shareFile(fileName, text, 'utf8', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

export async function shareText(message: string): Promise<'shared' | 'dismissed' | 'copied'> {
  const { action } = await Share.share({ message });
  return action === 'dismissedAction' ? 'dismissed' : 'shared';
}
