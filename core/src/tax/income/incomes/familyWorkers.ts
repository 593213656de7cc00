import type {Figure} from '../../../figure';
import {clamp, formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import {heading, line, total} from '../explain';
import type {IncomeTaxRules} from '../rules/types';

const FAMILY_WORKERS = heading('事業専従者控除', 'Family worker deduction', '所得税法 第57条第3項');

export type FamilyWorker = {name: string; spouse: boolean};

/** The total, and each worker in the order given with their own amount. */
export type FamilyWorkerDeduction<W = FamilyWorker> = Figure & {
  workers: (W & {deduction: Figure})[];
};

/** A white filer's 事業専従者控除. `profitYen` is the business's profit before it. */
export function familyWorkerDeduction<W extends FamilyWorker>(
  profitYen: number,
  family: readonly W[],
  rules: IncomeTaxRules,
): FamilyWorkerDeduction<W> {
  const heads = family.length + 1;
  const shareYen = shareFloor(profitYen, 1, heads);
  const workers = family.map(worker => {
    const limitYen = rules.familyWorker[worker.spouse ? 'spouseYen' : 'otherYen'];
    const [profit, limit] = [yen(profitYen), yen(limitYen)];
    const how = text(
      `控除前の利益${profit}を、あなたを含む${heads}人で割った金額です。上限は${limit}で、赤字のときは0円です。`,
      `The profit of ${profit} shared among ${heads} people, you included. It is at most ${limit}, and nothing on a loss.`,
    );
    const head = heading(worker.name, worker.name);
    return {...worker, deduction: line(head, clamp(shareYen, 0, limitYen), how)};
  });
  const deductions = workers.map(worker => worker.deduction);
  return {...total(FAMILY_WORKERS, deductions), workers};
}
