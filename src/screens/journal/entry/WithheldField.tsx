import {type EntryForm, netFee, possibleWithholding} from '@choba/core/books/entryForm/form';
import {formatYen} from '@choba/core/money';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../../components/form/AmountField';
import type {FieldProps} from '../../../components/form/Field';
import {OptionRow} from '../../../components/form/OptionRow';
import {Pill} from '../../../components/Pill';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useChart} from '../../../store/hooks';

type Props = Omit<FieldProps<number | null>, 'label'> & {form: EntryForm};

/** 源泉徴収税額: typed from the client's notice, or worked out on request. */
export function WithheldField({form, ...field}: Props): ReactElement {
  const {t} = useTranslation('journal');
  const [open, setOpen] = useState(false);
  const possible = possibleWithholding(form, useChart());
  const netYen = netFee(form);
  const choose = (yen: number) => {
    setOpen(false);
    field.onChange(yen);
  };
  return (
    <>
      <AmountField
        label={t('withheld')}
        help={netYen ? t('netFee', {yen: netYen}) : t('withheldHelp')}
        end={
          possible.length > 0 ? (
            <Pill icon="calculator" label={t('workOut')} onPress={() => setOpen(true)} />
          ) : undefined
        }
        {...field}
      />
      <Sheet open={open} title={t('withheld')} onClose={() => setOpen(false)}>
        <Txt tone="muted">{t('workOutHelp')}</Txt>
        {possible.map(({basis, feeYen, withheldYen}) => (
          <OptionRow
            key={basis}
            option={{
              value: withheldYen,
              label: formatYen(withheldYen),
              hint: t(`withheldOn_${basis}`, {yen: feeYen}),
            }}
            chosen={withheldYen === field.value}
            onChoose={choose}
          />
        ))}
      </Sheet>
    </>
  );
}
