import type {Period} from '@choba/core/books/books';
import {dayOf, type IsoDate, monthOf} from '@choba/core/dates';
import {etaxText} from '@choba/core/filing/characters';
import {type Elements, phoneNumber, ref} from '../etax/elements';
import {blank, caption, entry, spread, upright} from '../pdf/cells';
import {across, boxed, down, heavy} from '../pdf/layout';
import type {Part, Sheet} from '../pdf/sheet';
import {eraYearWords} from '../pdf/wording';
import type {FormSource} from '../source';
import type {Taxpayer} from '../taxpayer';

/** 納税者等部, which the two statements number alike. */
export function filerElements(
  prefix: 'AMB' | 'AIB',
  {address, businessAddress, phone}: Taxpayer,
): Elements {
  return {
    [`${prefix}00010`]: etaxText(address, 100),
    [`${prefix}00020`]: {
      [`${prefix}00030`]: ref('NOZEISHA_NM_KN'),
      [`${prefix}00040`]: ref('NOZEISHA_NM'),
    },
    [`${prefix}00050`]: etaxText(businessAddress, 100),
    [`${prefix}00060`]: {[`${prefix}00070`]: phoneNumber(phone)},
    [`${prefix}00090`]: ref('SHOKUGYO'),
    [`${prefix}00100`]: ref('NOZEISHA_YAGO'),
  };
}

function nameWithKana({name, kana}: Taxpayer): Part {
  return down(
    [2, caption(kana, {size: 6, ink: 'entry'})],
    [3, caption(name, {size: 10, ink: 'entry'})],
  );
}

export function filerBox(taxpayer: Taxpayer): Part {
  const field = (name: string, share: number, value: Part) =>
    across([54, spread(name, {pad: 2.5})], [share, value]);
  const phone = (kind: string, number: string) =>
    across(caption(kind, {size: 6, pad: 0}), [2.4, caption(number, {ink: 'entry'})]);
  const place = down(
    field('住所', 250, entry(taxpayer.address)),
    field('事業所\n所在地', 250, entry(taxpayer.businessAddress)),
    field(
      '業種名',
      250,
      across(
        [104, entry(taxpayer.occupation)],
        [42, spread('屋号')],
        [104, entry(taxpayer.tradeName)],
      ),
    ),
  );
  const person = down(
    field('フリガナ\n氏名', 174, boxed(nameWithKana(taxpayer))),
    field(
      '電話\n番号',
      174,
      boxed(down(phone('（自　宅）', taxpayer.phone), phone('（事業所）', ''))),
    ),
    field('加入\n団体名', 174, blank),
  );
  const adviser = down(
    ...['事務所\n所在地', '氏名\n(名称)', '電話\n番号'].map(name => field(name, 190, blank)),
  );
  return heavy(across([304, place], [228, person], [21, upright('依頼税理士等')], [202, adviser]));
}

export function monthDayWords(date: IsoDate): string {
  return `${monthOf(date)}月${dayOf(date)}日`;
}

export function periodCaption({from, to}: Period): Part {
  return caption(`（自 ${monthDayWords(from)}　至 ${monthDayWords(to)}）`, {
    size: 10,
    ink: 'entry',
  });
}

/** 令和8年分 and the name on a rule. */
export function yearAndName({taxYear, taxpayer}: FormSource): Part {
  const named: Part = (sheet, area) => {
    across(caption('フリガナ\n氏　　名', {size: 6.5}), [4, nameWithKana(taxpayer)])(sheet, area);
    sheet.line(area.x, area.y + area.h, area.x + area.w, area.y + area.h);
  };
  return across(caption(`${eraYearWords(taxYear)}分`, {size: 15, pad: 0}), [2, named]);
}

export function drawPageNumber(sheet: Sheet, page: number | string): void {
  sheet.place(0, 560, sheet.width, 12, caption(`－ ${page} －`, {align: 'center'}));
}
