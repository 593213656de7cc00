import {randomUUID} from 'node:crypto';
import type {LinkRequest, LinkResult} from '@choba/core/api/connections';
import type {ImportedLine, ImportResult, LinesQuery} from '@choba/core/api/imports';
import type {StandInFeed} from '../standIn/aggregator';
import {answerConsent} from '../standIn/oauthProvider';
import type {StandIn} from '../standIn/server';
import {accepted, type ApiUser} from './apiUser';

/** Links what the consent page offers as `choice`. `arrange` sets the feed up before it is read. */
export async function link(
  {aggregator}: StandIn,
  {http}: ApiUser,
  choice: 'bank' | 'card' | 'emoney' | 'all',
  arrange?: (feed: StandInFeed) => void,
  request: LinkRequest = {},
): Promise<LinkResult & {feed: StandInFeed}> {
  const {url} = await accepted(http.post('/connections/link', request));
  const answer = await answerConsent(url, choice);
  const feed = aggregator.feedOf(answer.state ?? '');
  arrange?.(feed);
  return {feed, ...(await accepted(http.post<LinkResult>('/connections/link/finish', answer)))};
}

export function importCsv(user: ApiUser, csv: string, details: object): Promise<ImportResult> {
  return accepted(
    user.upload('/imports', {id: randomUUID(), ...details}, Buffer.from(csv), '明細.csv'),
  );
}

export async function importedLines(
  {http}: ApiUser,
  list: LinesQuery['list'],
): Promise<ImportedLine[]> {
  return (await accepted(http.get('/imported-lines', {params: {list}}))).lines;
}
