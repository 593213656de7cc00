import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {runInNewContext} from 'node:vm';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';
import {damaged, MAX_PAGES, passwordProtected, tooComplex, tooManyPages} from '../limits';

export type Pdfium = WrappedPdfiumModule;

export type Pdf = {
  pageCount: number;
  /** Runs `work` on a page's handle, within the limits of time and memory. */
  withPage<T>(index: number, work: (pdfium: Pdfium, page: number) => T): T;
};

// Node has this global, but TypeScript declares it only with the DOM.
declare const WebAssembly: {
  compile(bytes: Uint8Array): Promise<object>;
  instantiate(compiled: object, imports: object): Promise<never>;
};
type Imports = {env: {emscripten_resize_heap(bytes: number): boolean}};

const OPEN_MS = 2000;
const PAGE_MS = 10_000;
const MAX_HEAP_BYTES = 256 * 1024 * 1024;
/** FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY. */
const LOCKED = [4, 5];

let compiled: Promise<object> | undefined;

/**
 * Each document gets an instance of its own, which takes a few milliseconds. So no handle needs
 * closing, and nothing that one file leaves in memory can reach the next.
 */
async function newPdfium(): Promise<Pdfium> {
  const binary = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const code = await (compiled ??= readFile(binary).then(WebAssembly.compile));
  const pdfium = await new Promise<Pdfium>((resolve, reject) => {
    function instantiateWasm(imports: object, done: (instance: never) => void) {
      const {env} = imports as Imports;
      const grow = env.emscripten_resize_heap;
      env.emscripten_resize_heap = bytes => bytes > 0 && bytes <= MAX_HEAP_BYTES && grow(bytes);
      WebAssembly.instantiate(code, imports).then(done).catch(reject);
      return {};
    }
    init({instantiateWasm, printErr: () => {}}).then(resolve, reject);
  });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** A small file can unpack without end, and only a script's timeout can stop WebAssembly. */
function within<T>(timeout: number, work: () => T): T {
  try {
    return runInNewContext('work()', {work}, {timeout});
  } catch {
    throw tooComplex();
  }
}

/** Refuses a PDF that is damaged, locked or too long. */
export async function openPdf(bytes: Buffer): Promise<Pdf> {
  const pdfium = await newPdfium();
  const {document, error, pageCount} = within(OPEN_MS, () => {
    const address = pdfium.pdfium.wasmExports.malloc(bytes.length);
    pdfium.pdfium.HEAPU8.set(bytes, address);
    const handle = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
    return {
      document: handle,
      error: pdfium.FPDF_GetLastError(),
      pageCount: pdfium.FPDF_GetPageCount(handle),
    };
  });
  if (pageCount < 1) {
    throw LOCKED.includes(error) ? passwordProtected() : damaged();
  }
  if (pageCount > MAX_PAGES) {
    throw tooManyPages();
  }
  return {
    pageCount,
    withPage(index, work) {
      const page = within(PAGE_MS, () => pdfium.FPDF_LoadPage(document, index));
      if (!page) {
        throw damaged();
      }
      const result = within(PAGE_MS, () => work(pdfium, page));
      pdfium.FPDF_ClosePage(page);
      return result;
    },
  };
}
