import { PAGE_MARGIN_POINTS, type Paper } from '../paper';
import { type Html, html } from './html';

/**
 * Android takes its margins from `@page` alone. iOS takes them from the print call, and only its newer
 * versions read `@page` too, so the rule is hidden from iOS by a property that nothing else supports.
 */
export function paperStyles(paper: Paper, fileStem: string): Html {
  // prettier-ignore
  return html`<style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        size: ${paper};
        margin: ${String(PAGE_MARGIN_POINTS)}pt;
        font: 8pt system-ui, Roboto, 'Liberation Sans', sans-serif;
        color: #655f56;
        @bottom-left { content: '${fileStem}'; }
        @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
      }
    }
  </style>`;
}
