import type {TaxKind} from '@choba/core/filing/printouts';
import type {OwnWay} from '@choba/core/records/submission';
import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {DocumentsScreen} from './DocumentsScreen';
import {FileScreen} from './files/FileScreen';
import type {ServerFile} from './files/useServerFiles';
import {FilingScreen} from './FilingScreen';
import {OwnWayScreen} from './OwnWayScreen';
import {SendScreen} from './SendScreen';
import {SubmissionScreen} from './SubmissionScreen';

declare module '../../navigation/routes' {
  interface Routes {
    File: {file: ServerFile};
    /** On these two, `replaces` is the filed submission that the user means to correct. */
    Send: {tax: TaxKind; replaces: string | null};
    OwnWay: {tax: TaxKind; replaces: string | null; way: OwnWay};
    Submission: {id: string};
  }
}

export const filingScreens: Screens = {
  Documents: {title: text('書類', 'Documents'), component: DocumentsScreen},
  File: {title: text('プレビュー', 'Preview'), component: FileScreen},
  Filing: {title: text('提出', 'Filing'), component: FilingScreen},
  Send: {title: text('確認して送信', 'Check and send'), component: SendScreen},
  OwnWay: {title: text('自分で提出する', 'File it yourself'), component: OwnWayScreen},
  Submission: {title: text('提出の記録', 'Earlier attempt'), component: SubmissionScreen},
};
