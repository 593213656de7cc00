import type {Preset} from '@choba/core/books/entryForm/presets';
import type {JournalFilter} from '@choba/core/books/journalFilter';
import type {Topic} from '@choba/core/deductions/topics';
import type {Figure} from '@choba/core/figure';
import type {IsoDate} from '@choba/core/dates';
import type {TaxKind} from '@choba/core/filing/printouts';
import type {ItemKind} from '@choba/core/records/deductionItem';
import type {Text} from '@choba/core/text';
import {type NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type TabParams = {
  Home: undefined;
  Journal: {filter?: JournalFilter} | undefined;
  Deductions: undefined;
  Return: undefined;
  Settings: undefined;
};

/** The screens that one area opens in another. An area's `routes.ts` adds those that only it opens. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With no `id`, each of these four forms adds a record. */
  Entry: {id?: string; date?: IsoDate; copyOf?: string} | undefined;
  Slip: {id?: string} | undefined;
  DeductionItem: {id?: string; kind?: ItemKind; countSeparately?: boolean};
  Asset: {id?: string; fromEntry?: string} | undefined;
  PresetEntry: {preset: Preset};
  /** The filtered Journal on the stack, so that Back returns to the figure that led to it. */
  Entries: {filter: JournalFilter};
  Chart: undefined;
  Reports: undefined;
  Receivables: undefined;
  History: {entryId?: string} | undefined;
  YearEnd: {step?: string} | undefined;
  Scan: undefined;
  ScanDraft: {documentId: string};
  StoredDocuments: undefined;
  Review: undefined;
  Duplicates: undefined;
  Match: undefined;
  Accounts: undefined;
  DeductionList: {topic: Topic};
  Portal: undefined;
  Wizard: {step?: string} | undefined;
  MyNumbers: undefined;
  Figure: {figure: Figure};
  ConsumptionTax: {step?: string} | undefined;
  Documents: undefined;
  Filing: {tax?: TaxKind} | undefined;
  Profile: undefined;
  /** With a `taxYear` it starts that year, or goes over it again. */
  ModeFinder: {taxYear?: number} | undefined;
  Server: undefined;
  Sync: undefined;
}

export type StackParams = {[Name in keyof Routes]: Routes[Name]};
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<StackParams, Name>;

export type Screens = {
  [Name in keyof Routes]?: {title: Text; component: ComponentType<ScreenProps<Name>>};
};

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
