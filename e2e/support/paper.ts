import { extractText, getDocumentProxy } from 'unpdf';
import type { Baker } from './baker';

/** Taps a share button, and reads back the PDF that Chromium prints from the frame that the app made. */
export async function sharedPdf(baker: Baker, button = 'Share') {
  const { page } = baker;
  await page.evaluate(() => document.getElementById('print-frame')?.remove());
  await baker.tap(button);
  const frame = page.locator('#print-frame');
  const printer = await page.context().browser().newPage();
  await printer.setContent(await frame.getAttribute('srcdoc'));
  const name = await frame.getAttribute('title');
  const bytes = await printer.pdf({
    preferCSSPageSize: true,
    printBackground: true,
    path: `test-results/pdfs/${name}`,
  });
  await printer.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const [, , width, height] = (await pdf.getPage(1)).view.map(Math.round);
  return { pdf, name, pages, text: pages.join(' '), size: { width, height } };
}
