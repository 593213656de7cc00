import type {Collection} from '@choba/core/api/collections';
import {assetStore, yearEndStore} from '../books/stores';
import {connectionStore} from '../connections/connectionStore';
import {consumptionReturnStore} from '../consumptionTax/consumptionReturnStore';
import {deductionItemStore} from '../deductions/deductionItemStore';
import {documentStore} from '../documents/documentStore';
import {submissionStore} from '../filing/submissionStore';
import {importStore} from '../imports/importStore';
import {accountStore} from '../journal/accountStore';
import {dismissalStore} from '../journal/dismissalStore';
import {entryStore} from '../journal/entryStore';
import {profileStore} from '../profiles/profileStore';
import {numberHolderStore} from '../returns/myNumbers';
import {returnStore, slipStore} from '../returns/stores';
import type {RecordStore} from './write';

export const STORES: {[C in Collection]: RecordStore<C>} = {
  profiles: profileStore,
  accounts: accountStore,
  entries: entryStore,
  assets: assetStore,
  yearEnds: yearEndStore,
  deductionItems: deductionItemStore,
  slips: slipStore,
  returns: returnStore,
  consumptionReturns: consumptionReturnStore,
  dismissals: dismissalStore,
  documents: documentStore,
  connections: connectionStore,
  imports: importStore,
  numberHolders: numberHolderStore,
  submissions: submissionStore,
};
