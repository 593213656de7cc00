import {check, yen} from '@choba/core/validation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountField} from '../../../components/form/AmountField';
import {CheckField} from '../../../components/form/CheckField';
import {Pill} from '../../../components/Pill';
import {Touchable} from '../../../components/Touchable';
import {RecordLine} from '../RecordLine';
import type {Choice, Proposal} from './useImportChoices';

type Props = {row: Proposal; onChoose(choice: Choice): void};

export function isSetAside({standing}: Proposal): boolean {
  return standing === 'alreadyThere' || standing === 'otherYear';
}

export function ProposalRow({row, onChoose}: Props): ReactElement {
  const {t} = useTranslation('deductions');
  const {record, note, ticked} = row;
  if (isSetAside(row)) {
    return <RecordLine record={record} note={note} icon="minus-circle-outline" tone="muted" />;
  }
  return (
    <View role="group" aria-label={'payer' in record ? record.payer : record.payee}>
      <Touchable role="checkbox" aria-checked={ticked} onPress={() => onChoose({ticked: !ticked})}>
        <RecordLine
          record={record}
          note={note}
          icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={ticked ? 'link' : 'muted'}
        />
      </Touchable>
      {ticked && (
        <View style={styles.extras}>
          {row.replaces && (
            <CheckField
              label={t('keepBoth')}
              value={row.keepBoth ?? false}
              onChange={keepBoth => onChoose({keepBoth})}
            />
          )}
          {'kind' in record && record.kind === 'medical' && (
            <Reimbursement key={record.id} row={row} onChoose={onChoose} />
          )}
        </View>
      )}
    </View>
  );
}

/** The insurer's notice knows nothing of payouts, so the user adds them here. */
function Reimbursement({row: {record, reimbursedYen}, onChoose}: Props) {
  const {t} = useTranslation('deductions');
  const [justOpened, setJustOpened] = useState(false);
  if (reimbursedYen === undefined) {
    const open = () => {
      setJustOpened(true);
      onChoose({reimbursedYen: ('kind' in record && record.reimbursedYen) || null});
    };
    return (
      <View style={styles.opener}>
        <Pill icon="plus" label={t('addReimbursement')} onPress={open} />
      </View>
    );
  }
  const typed = check(yen.nullable(), reimbursedYen);
  return (
    <AmountField
      label={t('reimbursed')}
      autoFocus={justOpened}
      value={reimbursedYen}
      error={typed.ok ? undefined : typed.fields['']}
      onChange={changed => onChoose({reimbursedYen: changed})}
    />
  );
}

const styles = StyleSheet.create({
  extras: {paddingLeft: 30},
  opener: {alignSelf: 'flex-start', marginTop: -8},
});
