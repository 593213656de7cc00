import {sentPrintouts} from '@choba/core/filing/attachments';
import {TAX_NAMES, type TaxKind} from '@choba/core/filing/printouts';
import {isBlocking} from '@choba/core/finding';
import {OWN_WAYS, type OwnWay} from '@choba/core/records/submission';
import type {FilingWay} from '@choba/core/records/taxReturn';
import {precheck, suitsWay} from '@choba/core/submission/precheck';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Failure} from '../../components/Failure';
import {Segmented} from '../../components/form/Segmented';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {Screen} from '../../components/Screen';
import {SiteLink} from '../../components/SiteLink';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../i18n/useText';
import type {ScreenProps} from '../../navigation/routes';
import {selectFilingFacts} from '../../store/filing';
import {useAppSelector} from '../../store/hooks';
import {useChangeReturn} from '../../store/taxReturn';
import {MarkFiledCard} from './cards/MarkFiledCard';
import {Precheck} from './cards/Precheck';
import {FilesCard} from './files/FilesCard';
import {useServerFiles} from './files/useServerFiles';

const NUMBERS = ([1, 2, 3, 4] as const).map(n => `numeric-${n}-circle` as const);
const SITES = {file: 'eTax', agencySite: 'returnSite', paper: 'postalAddress'} as const;

function stepsOf(way: OwnWay, tax: TaxKind) {
  return [
    `${way}1`,
    `${way}2`,
    way === 'paper' ? (`paper3_${tax}` as const) : (`${way}3` as const),
    `${way}4`,
  ] as const;
}

/** Filing without the gateway: the steps, the files for them, and marking the return as filed. */
export function OwnWayScreen({route}: ScreenProps<'OwnWay'>): ReactElement {
  const {t} = useTranslation('filing');
  const say = useText();
  const {pdf, xtx} = useServerFiles();
  const facts = useAppSelector(selectFilingFacts);
  const {tax, replaces} = route.params;
  const [way, setWay] = useState<OwnWay>(route.params.way);
  const options = OWN_WAYS.map(value => ({value, label: t(`way_${value}`)}));
  const blockers = precheck(facts, tax, way).filter(isBlocking);
  const files = way === 'file' ? [xtx(tax)] : sentPrintouts(facts.prepared, tax).map(pdf);
  return (
    <Screen>
      <OfflineNotice />
      <Segmented
        label={t('whichWay')}
        labelInside
        options={options}
        value={way}
        onChange={setWay}
      />
      <Card title={t(`title_${way}`, {tax: say(TAX_NAMES[tax])})} icon="format-list-numbered">
        <Rows>
          {stepsOf(way, tax).map((step, n) => (
            <Row key={step} icon={NUMBERS[n]} title={t(step)} />
          ))}
        </Rows>
        <SiteLink to={SITES[way]} />
      </Card>
      {suitsWay(facts.prepared, tax, way) ? (
        <>
          {blockers.length > 0 ? (
            <Precheck findings={blockers} />
          ) : (
            <FilesCard title={t('filesToUse')} files={files} />
          )}
          {/* The server judges the rest, as things stood on the day that is entered. */}
          <MarkFiledCard key={way} {...{tax, way, replaces}} disabled={facts.unsynced > 0} />
        </>
      ) : (
        <SwitchWay filingWay={way === 'paper' ? way : 'eFiling'} />
      )}
    </Screen>
  );
}

function SwitchWay({filingWay}: {filingWay: FilingWay}) {
  const {t} = useTranslation('filing');
  const changeReturn = useChangeReturn();
  const change = useAction(() => changeReturn(({choices}) => ({choices: {...choices, filingWay}})));
  return (
    <Card>
      <Notice tone="caution" message={t(`needs_${filingWay}`)} />
      <Failure of={change} />
      <Button title={t(`switchTo_${filingWay}`)} onPress={change.run} />
    </Card>
  );
}
