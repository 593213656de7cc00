import {z} from 'zod';
import {yearOf} from '../../dates';
import {asWritten, type Text, text} from '../../text';
import {calendarDate, recordId, REQUIRED, rule, words, yen} from '../../validation';

export const MAX_RELATIVES = 20;

export const RELATIONS = [
  'spouse',
  'child',
  'father',
  'mother',
  'grandfather',
  'grandmother',
  'sibling',
  'grandchild',
  'other',
] as const;
export type Relation = (typeof RELATIONS)[number];

/** The Japanese is the 続柄 that the forms print. */
export const RELATION_NAMES: Record<Relation, Text> = {
  spouse: text('配偶者', 'Spouse'),
  child: text('子', 'Child'),
  father: text('父', 'Father'),
  mother: text('母', 'Mother'),
  grandfather: text('祖父', 'Grandfather'),
  grandmother: text('祖母', 'Grandmother'),
  sibling: text('兄弟姉妹', 'Sibling'),
  grandchild: text('孫', 'Grandchild'),
  other: text('その他親族', 'Other relative'),
};

/** 直系尊属, of the filer or the spouse. */
export const ANCESTORS: readonly (Relation | null)[] = [
  'father',
  'mother',
  'grandfather',
  'grandmother',
];

/** Gross pay, gross public pension, and any other income after its expenses. */
const incomeSchema = z.object({payYen: yen, pensionYen: yen, otherYen: yen});
export const NO_INCOME: z.infer<typeof incomeSchema> = {payYen: 0, pensionYen: 0, otherYen: 0};

/** Someone taken from a slip or from last year has gaps, which are null, until the filer fills them. */
export const familyMemberSchema = z.object({
  /** The same in every year, so that their My Number is entered once. */
  id: recordId,
  name: words(30),
  relation: z.enum(RELATIONS).nullable(),
  birthDate: calendarDate.nullable(),
  /** An age in the band that a slip gives, for the estimate while there is no birth date. */
  presumedAge: z.int().min(0).max(99).nullable().default(null),
  income: incomeSchema.nullable(),
  disability: z.enum(['none', 'general', 'special']).default('none'),
  /** `withFamily` is away from the filer and spouse, with another relative on the same budget. */
  home: z.enum(['together', 'withFamily', 'apart', 'abroad']).default('together'),
  address: words(100).default(''),
  abroadGround: z.enum(['none', 'study', 'support']).default('none'),
  claimedByOther: z.boolean().default(false),
  diedOn: calendarDate.nullable().default(null),
});
export type FamilyMember = z.infer<typeof familyMemberSchema>;

export function newMember(id: string, known: Partial<FamilyMember>): FamilyMember {
  const blank = {name: '', relation: null, birthDate: null, income: null};
  return familyMemberSchema.parse({id, ...blank, ...known});
}

/** What the return needs of each person. */
export const completeMemberSchema = familyMemberSchema
  .extend({
    name: words(30).min(1),
    relation: z.enum(RELATIONS),
    birthDate: calendarDate,
    income: incomeSchema,
  })
  .refine(({home, address}) => home === 'together' || address !== '', rule(REQUIRED, 'address'))
  .refine(
    ({birthDate, diedOn}) => !diedOn || birthDate <= diedOn,
    rule(text('生年月日以降の日付にしてください', 'This is before the date of birth'), 'diedOn'),
  );

export function isComplete(member: FamilyMember): boolean {
  return completeMemberSchema.safeParse(member).success;
}

export function diedBy({diedOn}: {diedOn?: string | null}, year: number): boolean {
  return !!diedOn && yearOf(diedOn) <= year;
}

/** A slip may count a person without naming them. */
export function nameOf({name, relation}: Pick<FamilyMember, 'name' | 'relation'>): Text {
  const unnamed = relation ? RELATION_NAMES[relation] : text('扶養親族', 'Dependant');
  return name ? asWritten(name) : unnamed;
}
