import type {StatementType} from '@choba/core/imports/statementFile';
import Encoding from 'encoding-japanese';
import type {StandInFeed} from '../../standIn/aggregator';
import {SAMPLE_ACCOUNTS} from '../../standIn/aggregatorSamples';
import type {WebApp} from '../../support/webApp';
import type {Area, Phone} from './phone';

// Steps for an app in English.

export async function openAccounts(phone: Phone): Promise<void> {
  await phone.tab('Settings');
  await phone.tap(/^Accounts/);
}

/** The card of one of the stand-in's accounts on the Accounts screen. */
export function accountCard(phone: Phone, type: StatementType): Area {
  return phone.group(new RegExp(`^${SAMPLE_ACCOUNTS[type].institution_name}`));
}

/** From the Accounts screen. Gives the new consent's feed, to which a test can add transactions. */
export async function linkAccount(
  phone: Phone,
  {standIn: {aggregator}}: WebApp,
  choice: StatementType | 'all',
): Promise<StandInFeed> {
  await phone.tap('Link');
  await phone.consent(choice === 'all' ? /Link all/ : SAMPLE_ACCOUNTS[choice].institution_name);
  await accountCard(phone, choice === 'all' ? 'bank' : choice).sees(
    'Linked',
    /new line|Nothing new/,
  );
  return aggregator.feedOf(aggregator.consents.at(-1)?.query.state ?? '');
}

/** A file for `phone.pick`, in Shift_JIS as most institutions hand them out. */
export function csvFile(name: string, ...lines: string[]): Parameters<Phone['pick']>[1] {
  const bytes = Encoding.convert(lines.join('\r\n'), {from: 'UNICODE', to: 'SJIS', type: 'array'});
  return {name, mimeType: 'text/csv', buffer: Buffer.from(bytes)};
}
