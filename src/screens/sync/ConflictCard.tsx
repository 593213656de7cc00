import type {Change} from '@choba/core/api/sync';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {type Question, useConfirm} from '../../components/Confirm';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {toast} from '../../components/Toasts';
import {useAction} from '../../hooks/useAction';
import {useRuntime, useWorkspace} from '../../store/hooks';
import type {Unsent} from './unsent';
import {UnsentRow, useNameOf} from './UnsentRow';
import {type Side, SIDES, Versions} from './Versions';

export function ConflictCard({unsent, theirs}: {unsent: Unsent; theirs: Change}): ReactElement {
  const {t} = useTranslation('sync');
  const confirm = useConfirm();
  const {store} = useRuntime();
  const workspace = useWorkspace();
  const name = useNameOf(unsent);
  const copies = {mine: unsent.record, theirs: theirs.record};
  const bothChanged = copies.mine && copies.theirs;
  const oneDeleted = copies.mine ? 'deletedThere' : 'deletedHere';

  const keep = useAction(async (side: Side) => {
    const question: Question = copies[side]
      ? {title: t(`keepTitle_${side}`), message: t('keepMessage', {name}), yes: t('keep')}
      : {
          title: t('deleteTitle'),
          message: t('deleteMessage', {name}),
          yes: t('delete'),
          danger: true,
        };
    if (!(await confirm(question))) {
      return;
    }
    if (!store.getState().data.outbox.some(({problem}) => problem === unsent.problem)) {
      return toast(t('changedAgain'));
    }
    await (side === 'mine' ? workspace.resend(unsent) : workspace.discard(unsent));
    toast(t(copies[side] ? 'kept' : 'deleted'));
  });

  return (
    <View role="group" aria-label={name}>
      <Card>
        <UnsentRow unsent={unsent} />
        <Notice tone="caution" message={t(bothChanged ? 'bothChanged' : oneDeleted)} />
        <Versions collection={unsent.collection} {...copies} />
        <Failure of={keep} />
        <ButtonRow>
          {SIDES.map(side => (
            <Button
              key={side}
              look="outline"
              danger={!copies[side]}
              title={
                bothChanged ? t(`keep_${side}`) : t(copies[side] ? 'keepRecord' : 'keepDeletion')
              }
              onPress={() => keep.run(side)}
            />
          ))}
        </ButtonRow>
      </Card>
    </View>
  );
}
