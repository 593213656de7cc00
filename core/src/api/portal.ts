import {z} from 'zod';
import {type Text, text} from '../text';
import {taxYear} from '../validation';
import type {Proposals} from './certificates';
import {consentResultSchema} from './consent';

/** `POST /portal/link` answers with a `ConsentStart`. */
export const portalLinkSchema = z.object({taxYear});

export const portalImportSchema = consentResultSchema.extend({taxYear});
export type PortalImportRequest = z.infer<typeof portalImportSchema>;

/**
 * The answer to `POST /portal/import`. A failure is refused as `outsideService`, and both routes
 * refuse as `notConfigured` on a server with no portal, where the user uploads files instead.
 */
export type PortalImport =
  {outcome: 'found'; proposals: Proposals} | {outcome: 'cancelled' | 'empty'};

export const PORTAL_OUTCOMES: Record<'cancelled' | 'empty', Text> = {
  cancelled: text(
    '連携をキャンセルしました。何も取り込んでいません',
    'You cancelled the link. Nothing was imported',
  ),
  empty: text(
    'マイナポータルにこの年分のデータはまだありません。1年分の医療費は2月中旬ごろに、源泉徴収票は勤務先がオンラインで提出した場合に届きます',
    'The portal has nothing for this year yet. Medical costs arrive around mid-February, and a withholding slip only if your employer filed it online',
  ),
};
