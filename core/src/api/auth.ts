import {z} from 'zod';
import {LANGUAGES, text} from '../text';
import {rule} from '../validation';

export const CODE_DIGITS = 6;

const email = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .refine(
    address => z.regexes.email.test(address),
    rule(text('メールアドレスを確認してください', 'Enter a valid email address')),
  );

const mailedCode = z
  .string()
  .max(40)
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine(
    code => code.length === CODE_DIGITS && /^\d+$/.test(code),
    rule(text(`${CODE_DIGITS}桁の数字を入力してください`, `Enter the ${CODE_DIGITS}-digit code`)),
  );

export const codeRequestSchema = z.object({email, language: z.enum(LANGUAGES).default('ja')});
export const signInSchema = z.object({email, code: mailedCode});
export const refreshSchema = z.object({refreshToken: z.string().max(1000)});
export const signOutSchema = z.object({everywhere: z.boolean().default(false)});

export const deletionCodeSchema = codeRequestSchema.pick({language: true});
export const deletionSchema = z.object({code: mailedCode});

export const sessionSchema = z.object({
  user: z.object({id: z.uuid(), email: z.string()}),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

/** An account that the same address once had: `lost` to a restore from backup, or else deleted. */
export type EarlierAccount = {lost: boolean};
