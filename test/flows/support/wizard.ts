import {RELATION_NAMES} from '@choba/core/return/inputs/familyMember';
import {taxOfficeOf} from '@choba/core/return/taxOffices';
import {expect} from '@playwright/test';
import {sampleMyNumber, type SampleYear} from '../../../dev/filers/sampleYear';
import type {Phone} from './phone';

// Steps for an app in English.

type Member = NonNullable<SampleYear['taxReturn']['spouse']>;

export async function startWizard(phone: Phone): Promise<void> {
  await phone.tab('Return');
  await phone.tap(/^(Answer|Continue) the questions$/);
}

export function inSection(phone: Phone, title: string): Promise<void> {
  return expect(phone.group(title).root).toBeVisible();
}

/** Answers no to what is left of each of these sections in turn. */
export async function noToTheRestOf(phone: Phone, ...titles: string[]): Promise<void> {
  for (const title of titles) {
    await inSection(phone, title);
    await phone.tap('No to all the rest');
  }
}

/** On the Return tab or in the wizard. */
export function seesBalance(
  phone: Phone,
  kind: 'Refund' | 'Tax to pay',
  yen: string,
): Promise<void> {
  return phone.group('Income tax').sees(kind, yen);
}

/** Fills in the open form for a new family member, and saves it. */
export async function enterMember(phone: Phone, member: Omit<Member, 'id'>): Promise<void> {
  const {name, relation, birthDate, income} = member;
  await phone.type('Full name', name);
  if (relation && relation !== 'spouse') {
    await phone.choose('Relation', RELATION_NAMES[relation].en);
  }
  await phone.type('Date of birth', birthDate ?? '');
  await phone.choose(/^Did they have any income/, income?.payYen ? 'Yes' : 'No');
  if (income?.payYen) {
    await phone.type('Gross pay', income.payYen);
  }
  await phone.tap('Save');
}

/** The wizard's last two sections: a sample filer's details, and everyone's My Number. */
export async function enterDetails(phone: Phone, {profile, taxReturn}: SampleYear): Promise<void> {
  const {filer, refundAccount: account, spouse, relatives} = taxReturn;
  const typed = {
    'Name in kana': filer?.kana,
    'Date of birth': filer?.birthDate,
    Postcode: filer?.postcode,
    Address: filer?.address,
    Phone: filer?.phone,
    Occupation: filer?.occupation,
    'e-Tax user ID': filer?.eTaxId,
  };
  for (const [label, value = ''] of Object.entries(typed)) {
    await phone.type(label, value);
  }
  await phone.select('Tax office', `${taxOfficeOf(profile.taxOffice)?.name}税務署`, {search: true});
  if (account?.kind === 'bank') {
    await phone.type('Bank name', account.bankName);
    await phone.type('Branch', account.branchName);
    await phone.type('Account number', account.number);
  }
  if (account?.kind === 'postBank') {
    await phone.choose('Kind of account', 'Japan Post');
    await phone.type('Code (記号)', account.symbol);
    await phone.type('Number (番号)', account.number);
  }
  await phone.tap('Save and go on');

  const family = [spouse, ...(relatives ?? [])].flatMap(member => member?.name ?? []);
  for (const [nth, name] of [profile.fullName, ...family].entries()) {
    await phone.type(name, sampleMyNumber(nth));
  }
  await phone.tap('Save and finish');
  await phone.sees('Income tax, ready to file');
}

/** The sample employee's questions, once his slip is in. It names his wife but not her birthday. */
export async function answerAsEmployee(phone: Phone, {taxReturn}: SampleYear): Promise<void> {
  await noToTheRestOf(phone, 'Income', 'Less common cases');
  await phone.tap(/Enter the date of birth/);
  await phone.type('Date of birth', taxReturn.spouse?.birthDate ?? '');
  await phone.tap('Save');
  await noToTheRestOf(phone, 'You and your family', 'Premiums and other deductions');
}
