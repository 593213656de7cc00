import {z} from 'zod';
import {ACCOUNT_KINDS, BUILT_IN_ACCOUNTS, isBuiltIn} from '../books/builtInAccounts';
import {text} from '../text';
import {recordId, rule, words} from '../validation';
import {taxRateSchema} from './entry';

/** An account that the user added. The built-in ones are in `books/builtInAccounts.ts` and are not stored. */
export const accountSchema = z
  .object({
    id: z.uuid(),
    code: words(10),
    name: words(30).min(1),
    kind: z.enum(ACCOUNT_KINDS),
    builtIn: z.literal(false),
    /** The built-in account that it is a kind of, which decides its box on the statements. */
    parentId: recordId,
    defaultTaxRate: taxRateSchema,
    archived: z.boolean(),
  })
  .refine(
    ({parentId, kind}) => isBuiltIn(parentId) && BUILT_IN_ACCOUNTS[parentId].kind === kind,
    rule(
      text('同じ区分の科目を選んでください', 'Choose a built-in account of the same kind'),
      'parentId',
    ),
  );
export type LedgerAccount = z.infer<typeof accountSchema>;
