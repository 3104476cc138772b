import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewProps } from '@/device/pdf-view';

const RENDER_SCALE = 2;

interface RenderedPage {
  imageUrl: string;
  text: string;
}

async function renderPages(uri: string): Promise<RenderedPage[]> {
  // Importing the worker's module makes pdf.js run it on this thread, so it needs no URL.
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const pages: RenderedPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    const { items } = await page.getTextContent();
    const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
    pages.push({ imageUrl: canvas.toDataURL(), text });
  }
  await pdf.destroy();
  return pages;
}

/** Draws each page as an image whose alternative text is "Page N: " and the page's text. */
export function PdfView({ uri, onLoad, onError }: PdfViewProps) {
  const [pages, setPages] = useState<RenderedPage[]>([]);
  const showPages = useEffectEvent((renderedPages: RenderedPage[]) => {
    setPages(renderedPages);
    onLoad(renderedPages.length);
  });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(
      (renderedPages) => showPages(renderedPages),
      () => reportError(),
    );
  }, [uri]);
  return (
    <div tabIndex={0} style={{ flex: 1, minHeight: 0, overflowY: 'auto' }}>
      {pages.map(({ imageUrl, text }, index) => (
        <img
          key={index}
          src={imageUrl}
          alt={`Page ${index + 1}: ${text}`}
          style={{ display: 'block', width: '100%', marginBottom: 10 }}
        />
      ))}
    </div>
  );
}
