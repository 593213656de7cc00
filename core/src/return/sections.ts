import {type Finding, isBlocking} from '../finding';
import {type Text, text} from '../text';
import type {Choice} from './choices';
import {missingDetails, missingNumbers} from './findings/missingDetails';
import {isOpen, type QuestionSection, type Step} from './questions/interview';
import type {WorkedReturn} from './worked';

export type SectionId = QuestionSection | 'details' | 'myNumbers';

/** In the wizard's order. */
export const SECTION_TITLES: Record<SectionId, Text> = {
  income: text('収入', 'Income'),
  rare: text('特別なケース', 'Less common cases'),
  blue: text('青色申告特別控除', 'Blue special deduction'),
  family: text('あなたと家族', 'You and your family'),
  deductions: text('保険料・医療費など', 'Premiums and other deductions'),
  details: text('住所・口座など', 'Your details'),
  myNumbers: text('マイナンバー', 'My Number'),
};

const CHOICE_SECTIONS: Record<Choice['id'], SectionId> = {
  medicalClaim: 'deductions',
  giftsAsCredit: 'deductions',
  filingWay: 'blue',
};

/** One screen of the wizard. */
export type Section = {
  id: SectionId;
  title: Text;
  steps: Step[];
  choices: Choice[];
  /** How many answers or details it still needs. */
  left: number;
};

/** A forecast year cannot be filed, so it asks only what changes its figures. */
export function sectionsOf(worked: WorkedReturn): Section[] {
  const forms = {details: missingDetails(worked), myNumbers: missingNumbers(worked)};
  return (Object.keys(SECTION_TITLES) as SectionId[]).flatMap(id => {
    const steps = worked.steps.filter(step => step.section === id);
    const choices = worked.choices.filter(choice => CHOICE_SECTIONS[choice.id] === id);
    const section = {id, title: SECTION_TITLES[id], steps, choices};
    if (id === 'details' || id === 'myNumbers') {
      const left = forms[id].filter(isBlocking).length;
      return worked.computed.forecast ? [] : {...section, left};
    }
    return steps.length > 0 ? {...section, left: steps.filter(isOpen).length} : [];
  });
}

/** The section that a `Place`'s step names or holds. Failing that, the first that is unfinished. */
export function sectionAt(sections: readonly Section[], step: string | undefined): Section {
  const holds = ({id, steps, choices}: Section) =>
    id === step || steps.some(({key}) => key === step) || choices.some(each => each.id === step);
  return sections.find(holds) ?? sections.find(section => section.left > 0) ?? sections[0]!;
}

/** Where "next" leads: the first later section that is unfinished, if there is one. */
export function sectionAfter(sections: readonly Section[], id: SectionId): Section | undefined {
  const later = sections.slice(sections.findIndex(section => section.id === id) + 1);
  return later.find(section => section.left > 0);
}

/**
 * The findings that no section's count or choice, nor the year-end checklist, already tells. That a
 * year is a forecast is nothing to put right, so it comes last, as a notice.
 */
export function besideSections(findings: readonly Finding[]): Finding[] {
  const untold = findings.filter(({id}) => !/^(unanswered|missing|choice|yearEnd):/.test(id));
  const forecast = untold.find(({id}) => id === 'incomeTax:forecast');
  return forecast
    ? [...untold.filter(each => each !== forecast), {...forecast, severity: 'notice'}]
    : untold;
}
