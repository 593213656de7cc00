import {
  asYear,
  type Fields,
  fields,
  NOT_ENTERED,
  oneOf,
  UNANSWERED,
  written,
  yesNo,
} from '@choba/core/describe/telling';
import {FINDER_QUESTIONS, MODE_NAMES} from '@choba/core/modes';
import type {FinderAnswers, TaxProfile} from '@choba/core/records/profile';
import {taxOfficeOf} from '@choba/core/return/taxOffices';
import type {Text} from '@choba/core/text';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {journalWords as journal} from '../../../i18n/catalogs/journal';
import {onboardingWords as onboarding} from '../../../i18n/catalogs/onboarding';
import {returnWords} from '../../../i18n/catalogs/return';
import {settingsWords as settings} from '../../../i18n/catalogs/settings';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';

const finderAnswers = Object.fromEntries(
  FINDER_QUESTIONS.map(({id, ask}): [string, unknown] => [id, [ask, yesNo, UNANSWERED]]),
) as Fields<FinderAnswers>;

function officeName(code: string): Text {
  const office = taxOfficeOf(code);
  return office ? written(`${office.name}税務署`) : NOT_ENTERED;
}

export const profiles: Kind<TaxProfile> = {
  heading: ({taxYear}) => ({kind: settings.profile, when: asYear(taxYear)}),
  parts: fields<TaxProfile>({
    id: null,
    taxYear: [common.taxYear, asYear],
    fullName: [onboarding.fullName, written],
    mode: [onboarding.mode, oneOf(MODE_NAMES)],
    returnType: [onboarding.returnType, type => onboarding[type]],
    blueDeductionTier: [
      settings.blueTier,
      tier => (tier === 'none' ? journal.none : settings[`tier${tier}`]),
    ],
    consumptionTaxLiable: [own.consumptionTaxLiable, yesNo],
    taxOffice: [returnWords.taxOffice, officeName],
    finderAnswers: [own.modeFinder, fields<FinderAnswers>(finderAnswers)],
    locked: [own.locked, yesNo],
  }),
};
