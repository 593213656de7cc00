import {type MemberForm, memberFormOf, readMemberForm} from '@choba/core/return/forms/memberForm';
import {
  nameOf,
  newMember,
  type Relation,
  RELATION_NAMES,
  RELATIONS,
} from '@choba/core/return/inputs/familyMember';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {CheckField} from '../../../components/form/CheckField';
import {Chips} from '../../../components/form/Chips';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {Segmented, YesNo} from '../../../components/form/Segmented';
import {TextField} from '../../../components/form/TextField';
import type {Draft} from '../../../components/form/useDraft';
import {useText} from '../../../i18n/useText';
import {Fold} from '../../../components/Fold';
import type {ScreenProps} from '../../../navigation/routes';
import {useReturn} from '../../../store/taxReturn';
import {newRecord} from '../../../store/workspace';
import {useRemoval, useReturnForm, withItem} from './useReturnForm';

const INCOMES = ['payYen', 'pensionYen', 'otherYen'] as const;
const HOMES = ['together', 'apart', 'abroad'] as const;
const DISABILITIES = ['none', 'general', 'special'] as const;
const GROUNDS = ['study', 'support', 'none'] as const;

type CardProps = {draft: Draft<MemberForm>; year: number; isSpouse: boolean};

export function FamilyMemberScreen({route}: ScreenProps<'FamilyMember'>): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const {spouse: isSpouse = false, id} = route.params;
  const {family, taxYear: year} = useReturn();
  const held = isSpouse ? family.spouse : family.relatives.find(each => each.id === id);
  const draft = useReturnForm(
    memberFormOf(held ?? newMember(newRecord().id, {relation: isSpouse ? 'spouse' : null})),
    values => {
      const member = readMemberForm(values);
      return isSpouse ? {spouse: member} : {relatives: withItem(family.relatives, member)};
    },
  );
  const removal = useRemoval(say(nameOf(draft.values)), ({answers}) =>
    isSpouse
      ? {spouse: null, answers: {...answers, spouse: false}}
      : {relatives: family.relatives.filter(each => each.id !== id)},
  );
  const cards = {draft, year, isSpouse};
  return (
    <FormScreen draft={draft} also={removal}>
      <PersonCard {...cards} />
      <IncomeCard {...cards} />
      <RareCard {...cards} />
      {held && <Button look="clear" danger title={t('delete')} onPress={removal.run} />}
    </FormScreen>
  );
}

function PersonCard({draft, isSpouse}: CardProps) {
  const {t} = useTranslation('return');
  const say = useText();
  const {home} = draft.values;
  const relations: Relation[] = RELATIONS.filter(relation => relation !== 'spouse');
  return (
    <Card title={t(isSpouse ? 'spouse' : 'relative')}>
      <TextField {...draft.field('name')} label={t('name')} icon="account-outline" />
      {!isSpouse && (
        <Chips
          {...draft.field('relation')}
          label={t('relation')}
          help={t('relationHelp')}
          options={relations.map(value => ({value, label: say(RELATION_NAMES[value])}))}
        />
      )}
      <DateField
        {...draft.field('birthDate')}
        label={t('birthDate')}
        placeholder={t('birthDateExample')}
        icon="cake-variant-outline"
        calendarFrom={null}
      />
      <Segmented
        {...draft.field('home')}
        value={home === 'withFamily' ? 'apart' : home}
        label={t('home')}
        options={HOMES.map(value => ({value, label: t(`home_${value}`)}))}
      />
      {home !== 'together' && (
        <TextField
          {...draft.field('address')}
          label={t('theirAddress')}
          icon="map-marker-outline"
        />
      )}
      {home === 'abroad' && !isSpouse && (
        <ChoiceList
          {...draft.field('abroadGround')}
          label={t('abroadGround')}
          help={t('abroadGroundHelp')}
          options={GROUNDS.map(value => ({value, label: t(`ground_${value}`)}))}
        />
      )}
    </Card>
  );
}

function IncomeCard({draft, year, isSpouse}: CardProps) {
  const {t} = useTranslation('return');
  return (
    <Card>
      <YesNo
        {...draft.field('hadIncome')}
        label={t('hadIncome', {year})}
        help={t('hadIncomeHelp')}
      />
      {draft.values.hadIncome &&
        INCOMES.map(name => (
          <AmountField
            key={name}
            {...draft.field(`income.${name}`)}
            label={t(name)}
            help={t(`${name}Help`)}
          />
        ))}
      {!isSpouse && (
        <CheckField
          {...draft.field('claimedByOther')}
          label={t('claimedByOther')}
          help={t('claimedByOtherHelp')}
        />
      )}
    </Card>
  );
}

function RareCard({draft, year, isSpouse}: CardProps) {
  const {t} = useTranslation('return');
  const {disability, home, diedOn, claimedByOther} = draft.values;
  const inUse = disability !== 'none' || diedOn !== null || (isSpouse && claimedByOther);
  return (
    <Card>
      <Fold title={t('memberRare')} wanted={inUse}>
        <Segmented
          {...draft.field('disability')}
          label={t('disability')}
          help={t('disabilityHelp')}
          options={DISABILITIES.map(value => ({value, label: t(`disability_${value}`)}))}
        />
        {disability === 'special' && (home === 'apart' || home === 'withFamily') && (
          <CheckField
            label={t('withFamily')}
            value={home === 'withFamily'}
            onChange={withFamily => draft.set('home', withFamily ? 'withFamily' : 'apart')}
          />
        )}
        {isSpouse && (
          <CheckField
            {...draft.field('claimedByOther')}
            label={t('claimedByOther')}
            help={t('spouseClaimedHelp')}
          />
        )}
        <DateField {...draft.field('diedOn')} label={t('diedOn', {year})} calendarFrom={null} />
      </Fold>
    </Card>
  );
}
