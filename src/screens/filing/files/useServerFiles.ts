import {filedPartFile, filedPartPath, noticePath, PDF_MIME, XTX_MIME} from '@choba/core/api/filing';
import {formFileName, pdfPath, xtxPath} from '@choba/core/api/forms';
import {type Printout, PRINTOUT_NAMES, type TaxKind} from '@choba/core/filing/printouts';
import type {FiledPart, Submission} from '@choba/core/records/submission';
import {useTranslation} from 'react-i18next';
import {useText} from '../../../i18n/useText';
import {useProfile} from '../../../store/hooks';

/** Something that the server makes or keeps. The device holds it only while it is in use. */
export type ServerFile = {
  url: string;
  name: string;
  mime: string;
  title: string;
  about: string;
  /** Where a notice's text is read. */
  noticeUrl?: string | null;
};

type ServerFiles = {
  /** These two are of the open year as it stands. */
  pdf(printout: Printout): ServerFile;
  xtx(tax: TaxKind): ServerFile;
  keptOf(submission: Submission): ServerFile[];
};

const isPrintout = (part: FiledPart): part is Printout => part in PRINTOUT_NAMES;

export function useServerFiles(): ServerFiles {
  const {t} = useTranslation('filing');
  const say = useText();
  const {taxYear} = useProfile();
  const wordsFor = (part: FiledPart) => ({
    title: isPrintout(part) ? say(PRINTOUT_NAMES[part]) : t(`part_${part}`),
    about: t(`about_${part}`),
  });
  return {
    pdf: printout => ({
      url: pdfPath(taxYear, printout),
      name: formFileName(taxYear, printout, 'pdf'),
      mime: PDF_MIME,
      ...wordsFor(printout),
    }),
    xtx: tax => ({
      url: xtxPath(taxYear, tax),
      name: formFileName(taxYear, tax, 'xtx'),
      mime: XTX_MIME,
      ...wordsFor('xtx'),
    }),
    keptOf: submission =>
      submission.parts.map(part => ({
        url: filedPartPath(submission, part),
        noticeUrl: noticePath(submission, part),
        ...filedPartFile(submission, part),
        ...wordsFor(part),
      })),
  };
}
