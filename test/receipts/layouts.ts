import {readFileSync} from 'node:fs';

const WIDTHS = {shops: 250, travel: 250, invoices: 500};

/**
 * Made-up papers in the layouts that Japanese tills, ticket machines and billing programs print.
 * In the text files each starts with `> what it shows | vendor | date | total | rate:amount …`,
 * and the rest is as `drawPdf` takes it.
 */
export const LAYOUTS = Object.entries(WIDTHS).flatMap(([file, width]) =>
  readFileSync(new URL(`${file}.txt`, import.meta.url), 'utf8')
    .split(/^> /m)
    .slice(1)
    .map(entry => {
      const [heading = '', ...rows] = entry.split('\n');
      const [name, vendor, date, total, rates = ''] = heading.split('|').map(part => part.trim());
      return {
        name,
        paper: rows.join('\n'),
        width,
        vendor,
        date,
        total: Number(total),
        rates: Array.from(rates.matchAll(/(\d+):(\d+)/g), ([, taxRate, amountYen]) => ({
          taxRate: Number(taxRate),
          amountYen: Number(amountYen),
        })),
      };
    }),
);
