import type {Figure} from '../figure';
import type {PreparedReturn} from './prepare';

type Amounts<Lines> = {[Name in keyof Lines as Lines[Name] extends Figure ? Name : never]: number};
type Computed = PreparedReturn['computed'];

/** What `GET /returns/:id/computed` sends: each line in whole yen, without its working. */
export type ReturnSummary = Pick<PreparedReturn, 'taxYear' | 'deadline' | 'ready' | 'findings'> & {
  incomes: Amounts<Computed['incomes']>;
  deductions: Amounts<Computed['deductions']>;
  /** `balance` is the amount to pay, or the refund if negative. */
  tax: Amounts<Computed['tax']>;
  residentTaxYen: number;
  hometownCeilingYen: number;
};

function amountsOf<Lines extends object>(lines: Lines): Amounts<Lines> {
  const amounts = Object.entries(lines).flatMap(([name, line]) =>
    typeof line?.amountYen === 'number' ? [[name, line.amountYen]] : [],
  );
  return Object.fromEntries(amounts);
}

export function summaryOf(prepared: PreparedReturn): ReturnSummary {
  const {taxYear, deadline, ready, findings, computed} = prepared;
  return {
    taxYear,
    deadline,
    ready,
    findings,
    incomes: amountsOf(computed.incomes),
    deductions: amountsOf(computed.deductions),
    tax: amountsOf(computed.tax),
    residentTaxYen: computed.residentTax.total.amountYen,
    hometownCeilingYen: computed.residentTax.hometown.ceiling.amountYen,
  };
}
