import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';
import {siteCertificateXml} from '../../certificates/builders';
import {answerConsent} from '../../standIn/oauthProvider';
import {codeMailedTo} from '../../support/apiUser';
import {PHOTO_BYTES} from '../../support/photo';
import type {TestServer} from '../../support/testServer';

type Call = {method: string; url: string; headers?: Record<string, string>; body?: string};
type Reply = {status: number; type: string; bytes: Buffer};

/** One request of a file in http/, with the status that its comment shows. */
type Example = Required<Call> & {title: string; status: number; script: string};

const FOLDER = new URL('../../../http/', import.meta.url);
const EXAMPLE =
  /^(?<title>.+)\n(?:# \D.*\n)*# (?<status>\d{3}).*\n(?:#.*\n)*(?<method>\w+) {{baseUrl}}(?<url>.+)\n(?<headers>(?:.+\n)*)(?<body>[^]*?)(?:> {%(?<script>[^]*)%})?\s*$/;

const FILES: Record<string, Buffer> = {
  '< {{photoFile}}': PHOTO_BYTES,
  '< {{certificateFile}}': Buffer.from(
    siteCertificateXml(2026, [{date: '2026-06-15', to: '北海道紋別市', yen: 30_000}]),
  ),
};

const BLOCKS = readdirSync(FOLDER)
  .filter(name => name.endsWith('.http'))
  .flatMap(name => readFileSync(new URL(name, FOLDER), 'utf8').split(/^### /m).slice(1));

function parseExample(block: string): Example {
  const parts = EXAMPLE.exec(block)!.groups as Record<keyof Example, string>;
  const headers = parts.headers
    .split('\n')
    .filter(Boolean)
    .map(line => line.split(': '));
  return {
    ...parts,
    status: Number(parts.status),
    headers: Object.fromEntries(headers),
    body: parts.body.trim(),
  };
}

export const EXAMPLES = BLOCKS.map(parseExample);

export async function send(baseUrl: string, {method, url, headers, body}: Call): Promise<Reply> {
  const lines = body ? body.split('\n').flatMap(line => [FILES[line] ?? line, '\r\n']) : null;
  const reply = await fetch(baseUrl + url, {
    method,
    headers,
    body: lines && new Uint8Array(Buffer.concat(lines.map(line => Buffer.from(line)))),
  });
  const type = reply.headers.get('Content-Type')?.split(';')[0] ?? '';
  return {status: reply.status, type, bytes: Buffer.from(await reply.arrayBuffer())};
}

export function withToken(call: Call, token: string): Call {
  return {...call, headers: {...call.headers, Authorization: `Bearer ${token}`}};
}

const JSON_PART = /^{(.*|[^]*?^)}$/m;

/** The call with each variant of its JSON, which is the whole body or an upload's `details`. */
export function withJsonVariants(call: Call, variantsOf: (json: object) => unknown[]): Call[] {
  const {body = ''} = call;
  const json = body.match(JSON_PART)?.[0];
  return (json ? variantsOf(JSON.parse(json)) : []).map(variant => ({
    ...call,
    body: body.replace(JSON_PART, () => JSON.stringify(variant)),
  }));
}

async function agreeAt(url: string): Promise<Record<string, string>> {
  const firstChoice = (await (await fetch(url)).text()).match(/name="choice" value="(.+?)"/);
  return answerConsent(url, firstChoice?.[1] ?? '');
}

/** Sends the files' requests in order as one user, who reads their mail and agrees to each consent. */
export async function playExamples(
  server: TestServer,
  {email = `${randomUUID()}@example.com`, before = async (_example: Example) => {}} = {},
): Promise<{example: Example; reply: Reply}[]> {
  const variables = new Map<string, unknown>([['email', email]]);
  const played = [];
  for (const block of BLOCKS) {
    variables.set('code', codeMailedTo(server.mailbox, email));
    const example = parseExample(
      block.replace(/{{(\w+)}}/g, (unset, name) => String(variables.get(name) ?? unset)),
    );
    await before(example);
    const reply = await send(server.url, example);
    played.push({example, reply});
    if (reply.status < 300 && reply.type === 'application/json') {
      const body = JSON.parse(String(reply.bytes));
      runInNewContext(example.script ?? '', {client: {global: variables}, response: {body}});
      if (body.returnUrl) {
        const {state, code} = await agreeAt(body.url);
        variables.set('consentState', state).set('consentCode', code);
      }
    }
  }
  return played;
}
