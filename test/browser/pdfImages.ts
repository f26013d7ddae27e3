import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PNG } from 'pngjs';

// An A4 page at this scale fits in a 1080p frame.
const SCALE = 1.25;

/** Returns one PNG image per page. */
export async function rasterizePdf(pdf: Buffer): Promise<Buffer[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const images = [];
  for (const page of document.pages()) {
    const { width, height, data } = await page.render({ scale: SCALE, render: 'bitmap' });
    images.push(
      PNG.sync.write(Object.assign(new PNG({ width, height }), { data: Buffer.from(data) })),
    );
  }
  document.destroy();
  library.destroy();
  return images;
}
