import {createHash} from 'node:crypto';
import {japanTime} from '@choba/core/dates';
import express, {type Request, type Response} from 'express';
import {consentOf, type OAuthProvider, oauthProvider} from './oauthProvider';

/** What becomes of a return depends on the button that was pressed on the card page. */
const CHOICES = {
  accept: 'カードで署名する / Sign with the card',
  rejectAtOnce: 'すぐにエラーにする / Reject at once',
  rejectLater: '受信通知でエラーにする / Reject in the final notice',
  loseReply: '応答を返さない / Lose the reply',
  loseRequest: '最初の送信を受け取らない / Lose the first upload',
};

export const REJECTIONS = {
  rejectAtOnce: '送信されたデータの形式を確認できませんでした。',
  rejectLater: '利用者識別番号に登録された電子証明書と一致しません。',
};

type Arrived = {xtx: Buffer; choice: string; receiptNo: string; receivedAt: string};

export type GatewayStandIn = OAuthProvider & {
  /** Each return that got through, by reference. */
  arrived: Map<string, Arrived>;
  /** The reference of every upload, repeated and lost ones too. */
  uploads: string[];
  /** A test sets these, and puts them back. */
  trouble: {down: boolean; holdsFinalNotices: boolean};
};

/** The day is the file's own, so that the stand-in follows a test's clock. */
function receiptFor(xtx: Buffer, nth: number) {
  const day = /sakuseiDay="([\d-]+)"/.exec(xtx.toString())?.[1];
  const time = `${day}T${japanTime(new Date())}:00`;
  return {
    receivedAt: `${time}+09:00`,
    receiptNo: time.replace(/\D/g, '') + String(nth).padStart(6, '0'),
  };
}

function answerFor({choice, receiptNo, receivedAt}: Arrived, final: boolean): object {
  const notice = (title: string, result: string) =>
    `${title}（開発用の代役）\n\n${result}\n受付番号：${receiptNo}\n受付日時：${receivedAt}\n`;
  if (choice === 'rejectAtOnce') {
    return {status: 'rejected', message: REJECTIONS[choice]};
  }
  const immediateNotice = notice('即時通知', 'データを受信し、審査しています。');
  const receipt = {receiptNo, receivedAt, immediateNotice};
  if (!final) {
    return {status: 'received', ...receipt};
  }
  if (choice === 'rejectLater') {
    const message = REJECTIONS[choice];
    return {status: 'rejected', ...receipt, message, finalNotice: notice('受信通知', message)};
  }
  return {
    status: 'accepted',
    ...receipt,
    finalNotice: notice('受信通知', '申告を受け付けました。'),
  };
}

/** Plays the gateway of docs/services/gateway.md. */
export function gatewayStandIn(): GatewayStandIn {
  const provider = oauthProvider('マイナンバーカード認証', CHOICES);
  const arrived = new Map<string, Arrived>();
  const closed = new Set<string>();
  const uploads: string[] = [];
  const trouble = {down: false, holdsFinalNotices: false};

  function stateOf(reference: string, final = !trouble.holdsFinalNotices): object {
    const held = arrived.get(reference);
    return held ? answerFor(held, final) : {status: closed.has(reference) ? 'closed' : 'unknown'};
  }

  function receive({params: {reference}, body}: Request<{reference: string}>, res: Response) {
    const {choice, query} = consentOf(res);
    const isFirst = !uploads.includes(reference);
    uploads.push(reference);
    const sha256 = createHash('sha256').update(body).digest('hex');
    if (query.reference !== reference || query.sha256 !== sha256) {
      res.status(403).json({error: 'not_what_was_signed'});
      return;
    }
    if (choice === 'loseRequest' && isFirst) {
      return;
    }
    if (!arrived.has(reference) && !closed.has(reference)) {
      arrived.set(reference, {xtx: body, choice, ...receiptFor(body, arrived.size + 1)});
    }
    if (choice !== 'loseReply') {
      res.json(stateOf(reference, false));
    }
  }

  provider.router
    .use('/submissions', provider.requireToken, (_req, res, next) =>
      trouble.down ? res.status(503).end() : next(),
    )
    .put('/submissions/:reference', express.raw({type: '*/*', limit: '20mb'}), receive)
    .get('/submissions/:reference', (req, res) => {
      res.json(stateOf(req.params.reference));
    })
    .post('/submissions/:reference/close', (req, res) => {
      closed.add(req.params.reference);
      res.json(stateOf(req.params.reference));
    });
  return {...provider, arrived, uploads, trouble};
}
