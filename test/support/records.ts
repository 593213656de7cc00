import {BUILT_IN_ACCOUNTS, isBuiltIn} from '@choba/core/books/builtInAccounts';
import {yearOf} from '@choba/core/dates';
import type {JournalEntry, JournalLine, Side} from '@choba/core/records/entry';
import {type TaxProfile, yearId} from '@choba/core/records/profile';
import {v7 as risingId} from 'uuid';

/** A 2026 profile: blue in Business mode, white in the others, unless `changes` says otherwise. */
export function aProfile(changes: Partial<TaxProfile> = {}): TaxProfile {
  const {taxYear = 2026, mode = 'business', consumptionTaxLiable = false} = changes;
  const {returnType = mode === 'business' ? 'blue' : 'white'} = changes;
  return {
    id: yearId(taxYear),
    taxYear,
    mode,
    returnType,
    consumptionTaxLiable,
    blueDeductionTier: returnType === 'blue' ? '650k' : 'none',
    fullName: '帳場 花子',
    taxOffice: '',
    finderAnswers: {
      businessIncome: mode === 'business',
      employmentIncome: mode !== 'business',
      sideIncome: mode === 'business' ? null : mode === 'sideJob',
      sideIncomeOverLimit: null,
      consumptionTaxLiable: mode === 'deductionsOnly' ? null : consumptionTaxLiable,
      blueApprovalFiled: mode === 'business' ? returnType === 'blue' : null,
    },
    locked: false,
    ...changes,
  };
}

const lineOn =
  (side: Side) =>
  (accountId: string, amountYen: number, changes: Partial<JournalLine> = {}): JournalLine => ({
    accountId,
    side,
    amountYen,
    taxRate: isBuiltIn(accountId) ? BUILT_IN_ACCOUNTS[accountId].defaultTaxRate : 'outOfScope',
    ...changes,
  });
export const debit = lineOn('debit');
export const credit = lineOn('credit');

/** A confirmed cash purchase of supplies for ¥1,100, unless `changes` says otherwise. */
export function anEntry(changes: Partial<JournalEntry> = {}): JournalEntry {
  const {date = '2026-03-05'} = changes;
  return {
    id: risingId(),
    taxYear: yearOf(date),
    date,
    description: 'コピー用紙',
    counterparty: '',
    source: 'manual',
    status: 'confirmed',
    adjustment: null,
    externalTxnId: null,
    documentId: null,
    lines: [debit('supplies', 1100), credit('cash', 1100)],
    ...changes,
  };
}
