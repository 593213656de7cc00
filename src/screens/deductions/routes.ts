import type {Proposals} from '@choba/core/api/certificates';
import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {DeductionListScreen} from './DeductionListScreen';
import {ConfirmImportScreen} from './importing/ConfirmImportScreen';
import {PortalScreen} from './importing/PortalScreen';
import {DeductionItemScreen} from './item/DeductionItemScreen';
import {PaperScreen} from './paper/PaperScreen';
import {SlipScreen} from './slip/SlipScreen';

declare module '../../navigation/routes' {
  interface Routes {
    ConfirmImport: {proposals: Proposals};
    Paper: {documentId: string};
  }
}

export const deductionsScreens: Screens = {
  Slip: {title: text('源泉徴収票', 'Withholding slip'), component: SlipScreen},
  DeductionItem: {title: text('控除の明細', 'Deduction item'), component: DeductionItemScreen},
  DeductionList: {title: text('控除', 'Deductions'), component: DeductionListScreen},
  Portal: {title: text('マイナポータル連携', 'Portal link'), component: PortalScreen},
  ConfirmImport: {
    title: text('取り込む内容の確認', 'Confirm import'),
    component: ConfirmImportScreen,
  },
  Paper: {title: text('書類の読み取り', 'Check the paper'), component: PaperScreen},
};
