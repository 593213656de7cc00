import {valuesOf} from './sums';
import {holdsATax, type Paper, proofsOf, wasTendered, WEIGHT, weightOf} from './survey';

/** お預り合計 can come out as 合計, and the change be lost. A round sum is then all that shows it. */
function looksTendered(paper: Paper, yen: number): boolean {
  const sums = valuesOf(paper.amounts, 'subtotal', 'taxable').filter(Boolean);
  const isUnexplained = !proofsOf(paper, yen).length && !holdsATax(paper, yen);
  return yen % 1000 === 0 && sums.length > 0 && sums.every(sum => sum < yen) && isUnexplained;
}

function differInOneDigit(a: number, b: number): boolean {
  const [first, second] = [String(a), String(b)];
  return (
    first.length === second.length &&
    [...first].filter((digit, n) => digit !== second[n]).length === 1
  );
}

/** Whether something on the paper does not square with `yen` being its total. */
export function isContradicted(paper: Paper, yen: number, witnesses: number): boolean {
  const firstRow = paper.printed.get(yen)?.[0]?.row ?? 0;
  const others = paper.amounts.filter(
    other =>
      other.yen !== yen &&
      weightOf(other) >= WEIGHT.plain &&
      !wasTendered(paper, other.yen, paidYen => paidYen === yen),
  );
  const isOutgrown = !paper.isReduced && others.some(other => other.yen > yen);
  const hasATwin = others.some(
    other => (other.role !== 'plain' || other.row > firstRow) && differInOneDigit(other.yen, yen),
  );
  const missesTheTax = paper.taxes.length === 1 && !holdsATax(paper, yen);
  const taxFitsAnother = missesTheTax && others.some(other => holdsATax(paper, other.yen));
  const changeSaysOtherwise =
    paper.cash.some(({tenderedYen, paidYen}) => paidYen < tenderedYen) &&
    paper.cash.every(({paidYen}) => paidYen !== yen);
  const isBeyondDoubt =
    witnesses > 2 && (!isOutgrown || valuesOf(paper.amounts, 'total').includes(yen));
  return (
    !isBeyondDoubt &&
    (!paper.printed.has(yen) ||
      changeSaysOtherwise ||
      isOutgrown ||
      looksTendered(paper, yen) ||
      hasATwin ||
      taxFitsAnother ||
      (missesTheTax && witnesses < 2))
  );
}
