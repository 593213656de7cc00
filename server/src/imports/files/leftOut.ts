import {
  LEFT_OUT_REASONS,
  type LeftOutLine,
  type LeftOutReason,
  needsAttention,
} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import type {TableLine} from './table';

export function leaveOut({line, cells}: TableLine, reason: LeftOutReason): LeftOutLine {
  return {line, reason, content: fitWords(cells.filter(Boolean).join(', '), 200)};
}

/** For a file that gave nothing: refuses it with its first fault, unless it is simply empty. */
export function refuseFirstFault(leftOut: readonly LeftOutLine[]): void {
  const fault = leftOut.find(needsAttention);
  if (fault) {
    const {ja, en} = LEFT_OUT_REASONS[fault.reason];
    throw refuseField(
      'file',
      text(
        `${fault.line}行目：${ja}（${fault.content}）`,
        `Line ${fault.line}: ${en} (${fault.content})`,
      ),
    );
  }
}
