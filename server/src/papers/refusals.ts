import {type Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';

export function nothingLegible(): Refusal {
  return refuseField(
    'file',
    text(
      '金額を読み取れませんでした。手で入力するか、明るい場所で全体を撮り直してください',
      'No amount could be read. Type it in, or photograph the whole paper again in good light',
    ),
  );
}

export function notReadFromPictures(): Refusal {
  return refuseField(
    'file',
    text(
      'この種類の書類は写真やPDFからは読み取れません。見ながら入力してください',
      'This kind of paper is not read from a photo or PDF. Type its figures in',
    ),
  );
}

export function notAnEmploymentSlip(): Refusal {
  return refuseField(
    'file',
    text(
      '給与所得の源泉徴収票として読み取れませんでした。手で入力するか、全体を正面から撮り直してください',
      'This could not be read as a withholding slip for employment income. Type it in, or photograph all of it again from straight above',
    ),
  );
}
