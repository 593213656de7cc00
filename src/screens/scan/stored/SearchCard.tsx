import {ANY_DOCUMENT, type DocumentSearch} from '@choba/core/documents/searchDocuments';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';

type Props = {value: DocumentSearch; onChange(value: DocumentSearch): void};

export function SearchCard({value, onChange}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const [ranged, setRanged] = useState(false);
  const field = <Name extends keyof DocumentSearch>(name: Name) => ({
    value: value[name],
    onChange: (changed: DocumentSearch[Name]) => onChange({...value, [name]: changed}),
  });
  const toggleRanges = () => {
    setRanged(!ranged);
    onChange({...ANY_DOCUMENT, text: value.text});
  };
  return (
    <Card>
      <TextField
        {...field('text')}
        label={t('searchBy')}
        icon="magnify"
        end={
          <IconButton
            icon={ranged ? 'filter-off-outline' : 'filter-outline'}
            label={t('ranges')}
            aria-expanded={ranged}
            onPress={toggleRanges}
          />
        }
      />
      {ranged && (
        <>
          <ButtonRow>
            <DateField {...field('from')} label={t('from')} calendarFrom={null} />
            <DateField {...field('to')} label={t('to')} calendarFrom={null} />
          </ButtonRow>
          <ButtonRow>
            <AmountField {...field('minYen')} label={t('minYen')} />
            <AmountField {...field('maxYen')} label={t('maxYen')} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
