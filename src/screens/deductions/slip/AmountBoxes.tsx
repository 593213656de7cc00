import {SLIP_BOXES, type SlipBox} from '@choba/core/deductions/slipBoxes';
import type {ReactElement, ReactNode} from 'react';
import {useUnsure} from '../Unsure';
import {Box, Boxes} from './Boxes';
import type {SlipDraft} from './useSlipDraft';

/** In these, a blank does not mean 0. */
const KEEP_BLANK: readonly SlipBox[] = [
  'grossPayYen',
  'employmentIncomeYen',
  'deductionsTotalYen',
  'withheldTaxYen',
  'basicDeductionYen',
];

type Bound<Value> = {value: number | null; onChange(value: Value): void};

/** Shows a stored 0 as the paper does: empty. */
export function blankForZero<F extends Bound<number>>(
  field: F,
): Omit<F, keyof Bound<number>> & Bound<number | null> {
  return {
    ...field,
    value: field.value === 0 ? null : field.value,
    onChange: value => field.onChange(value ?? 0),
  };
}

type Props = {draft: SlipDraft; names: readonly SlipBox[]; children?: ReactNode};

export function AmountBoxes({draft, names, children}: Props): ReactElement {
  const unsure = useUnsure();
  return (
    <Boxes>
      {names.map(name => (
        <Box
          key={name}
          name={SLIP_BOXES[name]}
          doubted={unsure.includes(name) || draft.doubts?.[0]?.box === name}
          {...(KEEP_BLANK.includes(name) ? draft.field(name) : blankForZero(draft.field(name)))}
        />
      ))}
      {children}
    </Boxes>
  );
}
