import type { Printable } from '@baker/paperwork';
import type { CSSProperties, ReactElement } from 'react';

const FRAME: CSSProperties = { flex: 1, border: 0 };

export function PagePreview({ fileName, html }: Printable): ReactElement {
  return <iframe title={fileName} srcDoc={html} style={FRAME} />;
}
