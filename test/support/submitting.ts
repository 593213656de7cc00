import type {FilingPreview, SubmissionStart} from '@choba/core/api/filing';
import type {TaxKind} from '@choba/core/filing/printouts';
import type {Submission} from '@choba/core/records/submission';
import type {ReturnReport} from '@choba/server/filing/returnReport';
import type {AxiosResponse} from 'axios';
import {SAMPLE_FILERS} from '../../dev/filers/sampleFilers';
import {answerConsent} from '../standIn/oauthProvider';
import {accepted, type ApiUser} from './apiUser';
import type {TestServer} from './testServer';

// The steps of filing 2026, through the routes that the app calls.

export async function sampleFiler(server: TestServer, id: string): Promise<ApiUser> {
  const user = await server.signIn();
  await SAMPLE_FILERS.find(filer => filer.id === id)!.enter(user);
  return user;
}

export function reportOf({http}: ApiUser): Promise<ReturnReport> {
  return accepted(http.get('/returns/2026'));
}

export function submissionOf({http}: ApiUser, id: string): Promise<Submission> {
  return accepted(http.get(`/submissions/${id}`));
}

export function preview({http}: ApiUser, tax: TaxKind = 'incomeTax'): Promise<FilingPreview> {
  return accepted(http.get('/returns/2026/preview', {params: {tax}}));
}

type Options = {tax?: TaxKind; replaces?: string; card?: string};

export async function submit(
  user: ApiUser,
  {tax = 'incomeTax', replaces}: Options = {},
): Promise<SubmissionStart> {
  const {digest} = await preview(user, tax);
  return accepted(user.http.post('/returns/2026/submit', {tax, digest, replaces}));
}

/** `card` is the button to press on the stand-in's page. */
export async function authenticate(
  {http}: ApiUser,
  {submissionId, url}: SubmissionStart,
  card = 'accept',
): Promise<AxiosResponse> {
  return http.post(`/submissions/${submissionId}/send`, await answerConsent(url, card));
}

/** Previews, submits and authenticates, and gives the submission's id. No job has run yet. */
export async function send(user: ApiUser, options: Options = {}): Promise<string> {
  const start = await submit(user, options);
  await accepted(authenticate(user, start, options.card));
  return start.submissionId;
}

/** Moves the server's clock, and gives the user a token that is good then. */
export function revisit(server: TestServer, user: ApiUser, at: string): Promise<ApiUser> {
  server.advanceClock(Date.parse(at) - server.services.now().getTime());
  return server.signIn(user.session.user.email);
}
