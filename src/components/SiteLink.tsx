import {text} from '@choba/core/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useText} from '../i18n/useText';
import {Button} from './Button';
import {toast} from './Toasts';

const TAX_OFFICES = 'https://www.nta.go.jp/about/organization/access/map.htm';

const SITES = {
  taxOffices: {
    label: text('国税庁のサイトで調べる', 'Look up your tax office'),
    url: TAX_OFFICES,
  },
  postalAddress: {label: text('郵送先を調べる', 'Look up where to post it'), url: TAX_OFFICES},
  paying: {
    label: text('国税庁の納付の案内を開く', 'Open the agency’s page on paying'),
    url: 'https://www.nta.go.jp/taxes/nozei/nofu/01.htm',
  },
  eTax: {
    label: text('e-Taxのサイトを開く', 'Open the e-Tax site'),
    url: 'https://www.e-tax.nta.go.jp/',
  },
  returnSite: {
    label: text('確定申告書等作成コーナーを開く', 'Open the agency’s return site'),
    url: 'https://www.keisan.nta.go.jp/',
  },
};

/** Opens one of the National Tax Agency's pages in the phone's browser. */
export function SiteLink({to}: {to: keyof typeof SITES}): ReactElement {
  const {t} = useTranslation();
  const {label, url} = SITES[to];
  const open = () => Linking.openURL(url).catch(() => toast(t('pageFailed')));
  return <Button look="clear" icon="open-in-new" title={useText()(label)} onPress={open} />;
}
