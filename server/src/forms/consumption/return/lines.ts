import {evenZero} from '../../etax/elements';
import type {Line, LineNumber} from '../../numberedLines';
import {type Amount, signedAmount} from '../signedAmount';

export function figureLine(number: LineNumber, name: string, tag: string, figure?: Amount): Line {
  return {
    number,
    name,
    tag,
    content: figure?.amountYen,
    cells: signedAmount(figure?.amountYen ?? 0),
  };
}

/** A line that is written even at 0. */
export function keyLine(number: LineNumber, name: string, tag: string, {amountYen}: Amount): Line {
  return {number, name, tag, content: evenZero(amountYen), cells: signedAmount(amountYen, true)};
}
