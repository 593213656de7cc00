import type {IsoDate} from '@choba/core/dates';
import type {PaperReading} from '@choba/core/documents/paperReading';
import type {PaperKind} from '@choba/core/records/document';
import type {TextLayer} from '../reading/text/textLayer';
import {notReadFromPictures} from './refusals';

export type Origin = {documentId: string; kind: PaperKind; taxYear: number; today: IsoDate};

export async function readPaper(_layer: TextLayer, _origin: Origin): Promise<PaperReading> {
  throw notReadFromPictures();
}
