import type { Printable } from '@baker/paperwork';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

/** Shows the HTML that the PDF is printed from, because Android's web view cannot show a PDF. */
export function PagePreview({ fileName, html }: Printable): ReactElement {
  return (
    <WebView aria-label={fileName} source={{ html }} javaScriptEnabled={false} dataDetectorTypes={['none']} />
  );
}
