import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {ScanDraftScreen} from './draft/ScanDraftScreen';
import {ScanScreen} from './ScanScreen';
import {StoredDocumentScreen} from './stored/StoredDocumentScreen';
import {StoredDocumentsScreen} from './stored/StoredDocumentsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    StoredDocument: {id: string};
  }
}

export const scanScreens: Screens = {
  Scan: {title: text('スキャン', 'Scan'), component: ScanScreen},
  ScanDraft: {title: text('読み取り結果', 'Scanned draft'), component: ScanDraftScreen},
  StoredDocuments: {
    title: text('保存した書類', 'Stored documents'),
    component: StoredDocumentsScreen,
  },
  StoredDocument: {title: text('書類', 'Document'), component: StoredDocumentScreen},
};
