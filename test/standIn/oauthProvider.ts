import {createHash, randomUUID} from 'node:crypto';
import express, {type RequestHandler, type Response, Router} from 'express';

export const CLIENT = {clientId: 'choba', clientSecret: 'stand-in-secret'};

/** What a user agreed to: the button that they pressed, and the query that led to the page. */
export type Consent = {choice: string; query: Record<string, string>; ended: boolean};

export type OAuthProvider = {
  router: Router;
  /** Answers 401 unless the request has a live token. `consentOf(res)` then says whose. */
  requireToken: RequestHandler;
  /** In the order given. Set `ended` to make one expire. */
  consents: Consent[];
};

export function consentOf(res: Response): Consent {
  return res.locals.consent;
}

function consentPage(title: string, choices: Record<string, string>): string {
  const buttons = Object.entries({...choices, '': 'キャンセル / Cancel'}).map(
    ([choice, label]) => `<button name="choice" value="${choice}">${label}</button>`,
  );
  return `<!doctype html><html lang="ja"><meta charset="utf-8"><title>${title}</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{font:15px sans-serif;margin:24px;background:#fff;color:#222}
button{display:block;width:100%;min-height:48px;margin:12px 0;font:inherit}</style>
<main><h1 style="font-size:20px">${title}</h1><p>開発用の代役です / A stand-in for development</p>
<form method="post">${buttons.join('')}</form></main>`;
}

/** An OAuth 2 server with PKCE, whose consent page has one button for each of `choices`. */
export function oauthProvider(title: string, choices: Record<string, string>): OAuthProvider {
  const consents: Consent[] = [];
  const byCode = new Map<string, Consent>();
  const byToken = new Map<string, Consent>();

  function granted(form: Record<string, string>): Consent | undefined {
    if (form.grant_type === 'client_credentials') {
      return {choice: '', query: {}, ended: false};
    }
    if (form.grant_type === 'refresh_token') {
      return byToken.get(form.refresh_token ?? '');
    }
    const {code = '', code_verifier: verifier = ''} = form;
    const consent = byCode.get(code);
    byCode.delete(code);
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const matches =
      consent?.query.code_challenge === challenge &&
      consent.query.redirect_uri === form.redirect_uri;
    return matches ? consent : undefined;
  }

  const router = Router().use('/oauth', express.urlencoded());
  router.get('/oauth/authorize', (_req, res) => {
    res.send(consentPage(title, choices));
  });
  router.post('/oauth/authorize', (req, res) => {
    const query = {...req.query} as Record<string, string>;
    const answer = new URLSearchParams({state: query.state ?? ''});
    if (req.body.choice) {
      const consent = {choice: req.body.choice, query, ended: false};
      const code = randomUUID();
      consents.push(consent);
      byCode.set(code, consent);
      answer.set('code', code);
    } else {
      answer.set('error', 'access_denied');
    }
    res.redirect(303, `${query.redirect_uri}?${answer}`);
  });
  router.post('/oauth/token', (req, res) => {
    const consent = granted(req.body);
    if (req.body.client_secret !== CLIENT.clientSecret) {
      res.status(400).json({error: 'invalid_client'});
    } else if (!consent || consent.ended) {
      res.status(400).json({error: 'invalid_grant'});
    } else {
      const tokens = {access_token: randomUUID(), refresh_token: randomUUID()};
      byToken.set(tokens.access_token, consent).set(tokens.refresh_token, consent);
      res.json({...tokens, token_type: 'Bearer', expires_in: 3600});
    }
  });
  router.post('/oauth/revoke', (req, res) => {
    Object.assign(byToken.get(req.body.token) ?? {}, {ended: true});
    res.end();
  });

  const requireToken: RequestHandler = (req, res, next) => {
    const consent = byToken.get(req.get('Authorization')?.replace('Bearer ', '') ?? '');
    if (!consent || consent.ended) {
      res.status(401).json({error: 'invalid_token'});
      return;
    }
    res.locals.consent = consent;
    next();
  };
  return {router, requireToken, consents};
}

/** Presses a button on a consent page without a browser, and gives what the app would hand back. */
export async function answerConsent(url: string, choice: string): Promise<Record<string, string>> {
  const body = new URLSearchParams({choice});
  const reply = await fetch(url, {method: 'POST', body, redirect: 'manual'});
  return Object.fromEntries(new URL(reply.headers.get('Location') ?? '').searchParams);
}
