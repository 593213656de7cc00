import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {PARTY_KINDS, partyRows} from '@choba/core/books/closing/stepRows';
import {closingIn} from '@choba/core/books/statements/trialBalance';
import {isoDate} from '@choba/core/dates';
import {MAX_STAFF} from '@choba/core/records/yearEnd';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {DateField} from '../../../components/form/DateField';
import {Repeated} from '../../../components/form/Repeated';
import {TextField} from '../../../components/form/TextField';
import {Rows} from '../../../components/Rows';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector} from '../../../store/hooks';
import {selectYearEnd} from '../../../store/yearEnd';
import {PartyCard} from './PartyCard';
import {StepForm} from './StepFrames';
import {type DetailsDraft, useDetailsDraft} from './useDetailsDraft';
import {BLANK_WORKER, WorkerFields} from './WorkerFields';

export function DetailsStep({item}: {item: ChecklistStep}): ReactElement {
  const record = useAppSelector(selectYearEnd);
  const closed = useAppSelector(selectClosedYear);
  const [{parties, rows}] = useState(() => partyRows(record, closed));
  const draft = useDetailsDraft({...record, parties});
  return (
    <StepForm item={item} draft={draft}>
      {PARTY_KINDS.map(kind => (
        <PartyCard key={kind} kind={kind} rows={rows[kind]} draft={draft} />
      ))}
      <RareDetails draft={draft} />
    </StepForm>
  );
}

function RareDetails({draft}: {draft: DetailsDraft}) {
  const {t} = useTranslation('books');
  const {taxYear, trialBalance} = draft.preview;
  const {openedOn, closedOn, staff} = draft.values;
  const date = {calendarFrom: isoDate(taxYear, 1, 1)};
  return (
    <Card>
      <Rows>
        <Fold title={t('period')} wanted={Boolean(openedOn ?? closedOn)}>
          <DateField label={t('openedOn')} {...date} {...draft.field('openedOn')} />
          <DateField label={t('closedOn')} {...date} {...draft.field('closedOn')} />
        </Fold>
        <Fold title={t('staff')} wanted={staff.length > 0 || closingIn(trialBalance, 'wages') > 0}>
          <Repeated
            {...draft.field('staff')}
            label={t('staffMember')}
            addLabel={t('addStaff')}
            most={MAX_STAFF}
            blank={BLANK_WORKER}>
            {n => (
              <WorkerFields
                name={draft.field(`staff.${n}.name`)}
                birthDate={draft.field(`staff.${n}.birthDate`)}
                number={name => draft.field(`staff.${n}.${name}`)}
                paid
              />
            )}
          </Repeated>
        </Fold>
      </Rows>
      <TextField
        label={t('remarks')}
        help={t('remarksHelp')}
        placeholder={t('optional')}
        multiline
        {...draft.field('remarks')}
      />
    </Card>
  );
}
