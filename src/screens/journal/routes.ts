import {text} from '@choba/core/text';
import {journalWords} from '../../i18n/catalogs/journal';
import type {Screens} from '../../navigation/routes';
import {ChartScreen} from './chart/ChartScreen';
import {LedgerAccountScreen} from './chart/LedgerAccountScreen';
import {EntriesScreen} from './EntriesScreen';
import {EntryScreen} from './entry/EntryScreen';
import {PresetEntryScreen} from './entry/PresetEntryScreen';
import {HistoryScreen} from './history/HistoryScreen';

declare module '../../navigation/routes' {
  interface Routes {
    LedgerAccount: {id?: string} | undefined;
  }
}

export const journalScreens: Screens = {
  Entry: {title: journalWords.addEntry, component: EntryScreen},
  PresetEntry: {title: journalWords.addEntry, component: PresetEntryScreen},
  Entries: {title: text('取引の一覧', 'Entries'), component: EntriesScreen},
  Chart: {title: journalWords.page_Chart, component: ChartScreen},
  LedgerAccount: {title: text('自分の科目', 'Your own account'), component: LedgerAccountScreen},
  History: {title: journalWords.page_History, component: HistoryScreen},
};
