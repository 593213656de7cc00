import {taxQuestionsOf} from '@choba/core/books/entryForm/taxQuestions';
import {type AccountForm, ownAccountOf, possibleParents} from '@choba/core/books/ownAccount';
import {TAX_RATES} from '@choba/core/records/entry';
import {asWritten} from '@choba/core/text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountOption} from '../../../components/books/useAccountOption';
import {Card} from '../../../components/Card';
import {CheckField} from '../../../components/form/CheckField';
import {Chips} from '../../../components/form/Chips';
import {FormScreen} from '../../../components/form/FormScreen';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {useDraft} from '../../../components/form/useDraft';
import {Notice} from '../../../components/Notice';
import {toast} from '../../../components/Toasts';
import type {ScreenProps} from '../../../navigation/routes';
import {useChart, useProfile, useRecord, useWorkspace} from '../../../store/hooks';
import {newRecord} from '../../../store/workspace';
import {useBoxWords} from './useBoxWords';

const BLANK = {name: '', parentId: '', defaultTaxRate: null, archived: false};

export function LedgerAccountScreen({
  navigation,
  route,
}: ScreenProps<'LedgerAccount'>): ReactElement {
  const {t} = useTranslation('journal');
  const chart = useChart();
  const workspace = useWorkspace();
  const boxWords = useBoxWords();
  const {consumptionTaxLiable} = useProfile();
  const [held] = useState(useRecord('accounts', route.params?.id));
  const draft = useDraft<AccountForm & {version: number}>(
    held ?? {...BLANK, ...newRecord()},
    async form => {
      await workspace.save('accounts', {...ownAccountOf(form, chart), version: form.version});
      toast(t('saved'));
      navigation.goBack();
    },
  );
  const {name, parentId, defaultTaxRate} = draft.values;
  const parent = parentId ? chart.get(parentId) : null;

  return (
    <FormScreen draft={draft}>
      <Card>
        <TextField
          label={t('accountName')}
          icon="tag-outline"
          autoFocus={!held}
          {...draft.field('name')}
        />
        <SelectField
          label={t('parent')}
          help={t('parentHelp')}
          options={possibleParents(chart, held).map(useAccountOption())}
          {...draft.field('parentId')}
        />
        {parent && name !== '' && (
          <Notice message={boxWords({...parent, builtIn: false, name: asWritten(name)})} />
        )}
        {parent && consumptionTaxLiable && taxQuestionsOf({accountId: parentId}, chart) && (
          <Chips
            label={t('usualRate')}
            options={TAX_RATES.map(rate => ({value: rate, label: t(`rate_${rate}`)}))}
            {...draft.field('defaultTaxRate')}
            value={defaultTaxRate ?? parent.defaultTaxRate}
          />
        )}
        {held && (
          <CheckField label={t('archived')} help={t('archiveHelp')} {...draft.field('archived')} />
        )}
      </Card>
    </FormScreen>
  );
}
