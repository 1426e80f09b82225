import type { Day, Formatter } from '@baker/domain';
import type { Paper } from '../paper';
import type { PrintPhotos } from '../photos';
import { safeFileStem } from './file-name';
import { type Content, html } from './html';
import { paperStyles } from './paper-styles';
import { SCREEN_STYLES } from './screen-styles';
import { STYLES } from './styles';

export interface PageSettings {
  format: Formatter;
  paper: Paper;
  today: Day;
  photos?: PrintPhotos;
}

export interface Printable {
  fileName: string;
  html: string;
}

const CONTENT_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

export function printable(name: string, body: Content, { format, paper, today }: PageSettings): Printable {
  // A browser names the PDF after the title.
  const stem = safeFileStem(name);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${stem}</title>
        ${STYLES} ${SCREEN_STYLES} ${paperStyles(paper, stem)}
      </head>
      <body>
        <main aria-label="${stem}">
          ${body}
          <p class="prepared">Prepared on <bdi>${format.day(today)}</bdi></p>
        </main>
      </body>
    </html>`;
  return { fileName: `${stem}.pdf`, html: page.source };
}
