import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import type {PdfViewProps} from '../../../src/services/device';

const SCALE = 2;
const SCROLLER = {flex: '1 1 0', overflow: 'auto'};
const FITTED = {display: 'block', width: '100%', marginBottom: 8, cursor: 'zoom-in'};
const ZOOMED = {...FITTED, width: '250%', cursor: 'zoom-out'};

async function* pagePictures(uri: string): AsyncGenerator<string> {
  const {PDFiumLibrary} = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init({wasmUrl});
  try {
    const pdf = await library.loadDocument(await (await fetch(uri)).bytes());
    for (const page of pdf.pages()) {
      const {data, width, height} = await page.render({scale: SCALE, render: 'bitmap'});
      const canvas = new OffscreenCanvas(width, height);
      canvas
        .getContext('2d')!
        .putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
      yield URL.createObjectURL(await canvas.convertToBlob());
    }
  } finally {
    library.destroy();
  }
}

/** Draws a PDF's pages as pictures. A click stands in for pinching. */
export function PdfPages({uri, label, onError}: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<string[]>([]);
  const [zoomed, setZoomed] = useState(false);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let wanted = true;
    async function draw() {
      const drawn: string[] = [];
      for await (const page of pagePictures(uri)) {
        if (!wanted) {
          break;
        }
        drawn.push(page);
        setPages([...drawn]);
      }
    }
    draw().catch(() => fail());
    return () => {
      wanted = false;
    };
  }, [uri]);
  return (
    <div
      role="document"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
      onClick={() => setZoomed(!zoomed)}>
      {pages.map((page, n) => (
        <img key={page} src={page} alt={`${label} ${n + 1}`} style={zoomed ? ZOOMED : FITTED} />
      ))}
    </div>
  );
}
