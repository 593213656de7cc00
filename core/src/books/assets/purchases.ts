import {type IsoDate, yearOf} from '../../dates';
import {sortBy} from '../../lists';
import {formatYen} from '../../money';
import {assetSchema, type FixedAsset} from '../../records/asset';
import {entrySchema, type JournalEntry, type JournalLine} from '../../records/entry';
import {Refusal, refuseField} from '../../refusal';
import {text} from '../../text';
import {check, parse} from '../../validation';
import type {Chart} from '../chart';
import {expenseLines} from '../shortcuts';
import {likelyAssetLine} from '../treatments';

/** An entry, and its line that paid for an asset. */
export type Purchase<Entry extends JournalEntry = JournalEntry> = {entry: Entry; line: JournalLine};

function lineFor(
  asset: FixedAsset,
  {id, date, lines}: JournalEntry,
  chart: Chart,
): JournalLine | undefined {
  const debits = lines.filter(line => line.side === 'debit');
  const ofItsCost = (line: JournalLine) => line.amountYen === asset.costYen;
  if (asset.entryId !== id) {
    return !asset.entryId && asset.acquiredOn === date ? debits.find(ofItsCost) : undefined;
  }
  const inItsAccount = debits.filter(line => chart.get(line.accountId).role === asset.accountId);
  return inItsAccount.find(ofItsCost) ?? inItsAccount[0] ?? debits.find(ofItsCost);
}

/** Where a registered asset's purchase stands in the entry that it came from. */
export function purchaseOf<Entry extends JournalEntry>(
  asset: FixedAsset,
  entry: Entry,
  chart: Chart,
): Purchase<Entry> | undefined {
  const line = lineFor(asset, entry, chart);
  return line && {entry, line};
}

/**
 * The asset after an edit of the entry that bought it, or null if the edit leaves it as it is.
 * Throws a `Refusal` where the new cost or date does not allow the asset's treatment.
 */
export function followPurchase<Asset extends FixedAsset>(
  asset: Asset,
  before: JournalEntry,
  after: JournalEntry,
  chart: Chart,
): Asset | null {
  const amountsIn = ({lines}: JournalEntry) =>
    lines
      .filter(line => line.side === 'debit' && chart.get(line.accountId).role === asset.accountId)
      .map(line => line.amountYen);
  const [old, now] = [amountsIn(before), amountsIn(after)];
  const edited = old.length === now.length && !now.includes(asset.costYen);
  const costYen = (edited && now[old.indexOf(asset.costYen)]) || asset.costYen;
  const moved = (date: IsoDate) => (date === before.date ? after.date : date);
  const [acquiredOn, inServiceOn] = [moved(asset.acquiredOn), moved(asset.inServiceOn)];
  if (
    asset.entryId !== after.id ||
    (costYen === asset.costYen && acquiredOn === asset.acquiredOn)
  ) {
    return null;
  }
  const next = {...asset, costYen, acquiredOn, inServiceOn};
  const checked = check(assetSchema, next);
  if (!checked.ok) {
    const {ja, en} = Object.values(checked.fields)[0]!;
    throw new Refusal(
      'invalid',
      text(
        `先に決算の固定資産で「${asset.name}」を直してください。${ja}`,
        `Change the fixed asset “${asset.name}” first, under Year end. ${en}`,
      ),
    );
  }
  return next;
}

/** Purchases that look like equipment and are not in the register, oldest first. */
export function unregistered<Entry extends JournalEntry>(
  entries: readonly Entry[],
  assets: readonly FixedAsset[],
  chart: Chart,
): Purchase<Entry>[] {
  const likely = entries.filter(
    ({status, adjustment, lines}) =>
      status === 'confirmed' && !adjustment && likelyAssetLine(lines, chart),
  );
  return sortBy(likely, ({date, id}) => date + id).flatMap(entry => {
    let {lines} = entry;
    for (const asset of assets) {
      const taken = lineFor(asset, {...entry, lines}, chart);
      lines = lines.filter(line => line !== taken);
    }
    const line = likelyAssetLine(lines, chart);
    return line ? {entry, line} : [];
  });
}

/**
 * The entry with the asset's cost moved to its account, or null if it is there already. The rest of
 * a larger line stays where it was, and both parts keep its consumption tax.
 */
export function rebooked<Entry extends JournalEntry>(
  {entry, line}: Purchase<Entry>,
  {accountId, costYen}: FixedAsset,
): Entry | null {
  if (line.accountId === accountId) {
    return null;
  }
  if (costYen > line.amountYen) {
    const paid = formatYen(line.amountYen);
    throw refuseField(
      'costYen',
      text(
        `取引の金額（${paid}）を超えています。先に取引を直してください`,
        `This is more than the entry's ${paid}. Correct the entry first`,
      ),
    );
  }
  const parts = [
    {...line, accountId, amountYen: costYen},
    {...line, amountYen: line.amountYen - costYen},
  ].filter(part => part.amountYen > 0);
  return {...entry, lines: entry.lines.flatMap(each => (each === line ? parts : each))};
}

/** The entry for a purchase that the journal lacks, under the id that the asset names. */
export function purchaseEntry(asset: FixedAsset, paidFromId: string, chart: Chart): JournalEntry {
  const {entryId, accountId, costYen, acquiredOn, name} = asset;
  return parse(entrySchema, {
    id: entryId,
    taxYear: yearOf(acquiredOn),
    date: acquiredOn,
    description: name,
    source: 'manual',
    status: 'confirmed',
    lines: expenseLines({accountId, amountYen: costYen, paidFromId}, chart),
  });
}
