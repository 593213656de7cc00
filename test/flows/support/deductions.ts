import {KIND_NAMES, SCHEME_NAMES} from '@choba/core/deductions/itemNames';
import {SLIP_BOXES, type SlipBox} from '@choba/core/deductions/slipBoxes';
import {type Topic, topicOf} from '@choba/core/deductions/topics';
import type {ItemKind, Scheme} from '@choba/core/records/deductionItem';
import {expect} from '@playwright/test';
import {cardWords} from '../../../src/i18n/catalogs/deductions/cards';
import type {Phone} from './phone';

// Steps for an app in English.

const ON_TOP: readonly string[] = [
  'grossPayYen',
  'employmentIncomeYen',
  'deductionsTotalYen',
  'withheldTaxYen',
  'socialInsuranceYen',
  'mutualAidYen',
];

type TypedSlip = Partial<Record<SlipBox, number>> & {payer: string; yearEndAdjusted?: boolean};

/** Types into the open slip form, and leaves saving to the caller. */
export async function fillSlip(phone: Phone, slip: TypedSlip): Promise<void> {
  const {payer, yearEndAdjusted, ...boxes} = slip;
  await phone.type('支払者 (Employer)', payer);
  if (Object.keys(boxes).some(box => !ON_TOP.includes(box))) {
    await phone.tap('Life, earthquake and pension premiums');
    await phone.tap('Housing loan credit');
    await phone.tap('Other boxes');
  }
  if (boxes.spouseDeductionYen) {
    await phone.tap('Spouse');
    await phone.role('checkbox', /^The slip lists a spouse/).click();
  }
  for (const [box, yen] of Object.entries(boxes)) {
    await phone.type(SLIP_BOXES[box as SlipBox].en, yen);
  }
  if (!boxes.employmentIncomeYen && !boxes.deductionsTotalYen) {
    await phone.choose(/year-end adjustment/, yearEndAdjusted ? 'Yes' : 'No');
  }
}

type TypedItem = {
  kind: ItemKind;
  amountYen: number;
  payee?: string;
  scheme?: Scheme;
  reimbursedYen?: number;
  patient?: string;
  date?: string;
};

/** Types into the open item form, and leaves saving to the caller. */
export async function fillItem(phone: Phone, item: TypedItem): Promise<void> {
  const kind = KIND_NAMES[item.kind].en;
  await expect(phone.role('button', /^Kind: /)).toBeVisible();
  if (!(await phone.role('button', `Kind: ${kind}`).isVisible())) {
    await phone.select('Kind', kind);
  }
  if (item.scheme) {
    await phone.choose('Scheme', SCHEME_NAMES[item.scheme].en);
  }
  const typed = [
    [/^(Clinic or pharmacy|Shop|Recipient|Insurer|Name of the insurance)$/, item.payee],
    ['Amount paid', item.amountYen],
    ['Reimbursed', item.reimbursedYen],
    ['Patient', item.patient],
    ['Date paid', item.date],
  ] as const;
  for (const [label, value] of typed) {
    if (value !== undefined) {
      await phone.type(label, value);
    }
  }
}

/** From the Deductions tab. */
export function openAddSheet(phone: Phone, topic: Topic): Promise<void> {
  return phone.group(cardWords[topic].en).tap('Add');
}

/** From the Deductions tab, and back to it. */
export async function addSlip(phone: Phone, slip: TypedSlip): Promise<void> {
  await openAddSheet(phone, 'withholding');
  await phone.tap('Type it in');
  await fillSlip(phone, slip);
  await phone.tap('Save');
}

/** From the Deductions tab, and back to it. */
export async function addItem(phone: Phone, item: TypedItem): Promise<void> {
  await openAddSheet(phone, topicOf(item.kind));
  await phone.tap('Type it in');
  await fillItem(phone, item);
  await phone.tap('Save');
}

/** The sample employee's portal data and insurance payout, from Home or Deductions in five taps. */
export async function importEmployeeFromPortal(phone: Phone): Promise<void> {
  await phone.tap('Import from My Number portal');
  await phone.tap('Continue to the portal');
  await phone.consent('Agree');
  await phone.group('荻窪中央病院').tap('Reimbursement');
  await expect(phone.role('textbox', 'Reimbursed')).toBeFocused();
  await phone.page.keyboard.insertText('200000');
  await phone.tap('Save 9 items');
  await phone.sees('Imported 9 items');
}
