import {eraYearOf, isoDate} from '@choba/core/dates';
import {
  blank,
  caption,
  centred,
  entry,
  label,
  mark,
  maskedNumber,
  spread,
  upright,
} from '../../../pdf/cells';
import {across, down} from '../../../pdf/layout';
import type {Part} from '../../../pdf/sheet';
import {eraYearWords} from '../../../pdf/wording';
import type {FormSource} from '../../../source';
import {BANK_KINDS, BRANCH_KINDS, DEPOSIT_KINDS, type RefundAccount} from '../../../taxpayer';
import type {FirstPage} from '../fillFirstPage';
import {
  coded,
  COPY_STAMP,
  DATE_HEADINGS,
  dateCells,
  edgeTitle,
  fieldCode,
  type Placer,
} from './parts';

function drawTitle(place: Placer, taxYear: number): void {
  const {era, year} = eraYearOf(isoDate(taxYear, 12, 31));
  place(
    84,
    57,
    224,
    86,
    coded('L01', across(label(era.name, {size: 9.5}), centred(year, {size: 12}))),
  );
  place(224, 57, 514, 86, caption('年分の所得税及び復興特別所得税の', {size: 11, align: 'spread'}));
  place(514, 57, 582, 86, coded('G01', centred(1, {size: 11})));
  place(586, 57, 718, 86, caption('確定', {size: 12, align: 'center', ink: 'entry'}));
  place(718, 57, 785, 86, caption('申告書', {size: 11}));
  place(800, 30, 876, 106, COPY_STAMP);
  place(890, 115, 915, 190, edgeTitle('第一表'));
}

/** Everything above the amounts. */
export function drawHead(place: Placer, {taxYear, taxpayer}: FormSource, page: FirstPage): void {
  const small = {size: 5.5, pad: 1.5};
  const kinds = {
    青色: page.blue,
    分離: false,
    国出: false,
    損失: page.carriesLoss,
    修正: false,
    特農: false,
  };
  drawTitle(place, taxYear);
  place(250, 120, 394, 146, caption('年　　月　　日 提出', {size: 7.5, align: 'right'}));
  place(
    394,
    120,
    684,
    146,
    across(
      [68, label('提出先')],
      [154, coded('F01', centred(taxpayer.office?.name))],
      [68, label('税務署長')],
    ),
  );
  place(684, 120, 718, 172, label('生年\n月日', {size: 6.5}));
  place(
    718,
    120,
    890,
    172,
    down(coded('', DATE_HEADINGS), coded('K01', dateCells(taxpayer.birthDate))),
  );
  place(33, 146, 84, 202, upright('納税地'));
  place(
    84,
    146,
    684,
    172,
    across(
      [34, label('区分')],
      [72, coded('K05', blank)],
      [34, label('郵便\n番号')],
      [153, coded('F05', centred(taxpayer.postcode, {size: 9.5}))],
      [34, label('個人\n番号')],
      [273, coded('F02', maskedNumber(taxpayer.myNumber))],
    ),
  );
  place(
    84,
    172,
    514,
    262,
    down(
      coded('F06', entry(taxpayer.address)),
      coded('F09', blank),
      coded('E01', entry(taxpayer.newYearAddress)),
    ),
  );
  place(
    33,
    202,
    84,
    262,
    down(
      spread('上記以外の\n住所地', small),
      spread(`${eraYearWords(taxYear + 1)}\n1月1日\nの住所`, small),
    ),
  );
  place(
    514,
    172,
    890,
    262,
    down(
      across([68, label('フリガナ')], [308, coded('F03', entry(taxpayer.kana))]),
      across([68, label('氏　名')], [308, coded('F04', entry(taxpayer.name, {size: 11}))]),
      across(
        [34, label('職業')],
        [136, coded('K02', entry(taxpayer.occupation))],
        [34, label('屋号')],
        [172, coded('K04', entry(taxpayer.tradeName))],
      ),
    ),
  );
  place(
    100,
    262,
    616,
    291,
    across(
      ...Object.entries(kinds).map(([name, on], n) =>
        across([18, upright(name, 7)], [68, coded(`G0${3 + n}`, mark(on))]),
      ),
    ),
  );
  place(
    616,
    262,
    890,
    291,
    across(
      [34, label('電話\n番号', {size: 6.5})],
      [240, coded('F07', centred(taxpayer.phone, {size: 9.5}))],
    ),
  );
}

/** 還付される税金の受取場所, six rows high. */
export function refundAccountPart(account: RefundAccount | null): Part {
  const bank = account?.to === 'bank' ? account : null;
  const row = (name: string, code: string, part: Part) =>
    across([68, spread(name, {pad: 2})], [291, coded(code, part)]);
  const withKind = (
    name: string | undefined,
    heading: string,
    code: string,
    kind: string | null | undefined,
  ) =>
    across(
      [136, entry(name)],
      [52, spread(heading, {size: 5.5, pad: 2})],
      [68, coded(code, centred(kind))],
    );
  const rows = down(
    row(
      '金融機関名',
      'Z01',
      withKind(
        bank?.bank,
        '金融機関\n区分',
        'Z02',
        bank?.bankKind && `${bank.bankKind}\n${BANK_KINDS[bank.bankKind]}`,
      ),
    ),
    row(
      '支店名',
      'Z03',
      withKind(
        bank?.branch,
        '本支店\n区分',
        'Z04',
        bank?.branchKind && `${bank.branchKind}\n${BRANCH_KINDS[bank.branchKind]}`,
      ),
    ),
    row(
      '預金種類',
      'Z05',
      across(
        [34, centred(bank?.depositKind)],
        [222, entry(bank && DEPOSIT_KINDS[bank.depositKind])],
      ),
    ),
    row('口座番号', 'Z06', entry(bank?.number, {size: 9.5})),
    row(
      '記号番号',
      'Z08',
      centred(account?.to === 'postBank' && `${account.symbol} － ${account.number}`, {size: 9.5}),
    ),
    row('郵便局名', 'Z07', across([170, blank], [86, spread('郵便局', {pad: 10})])),
  );
  return across(
    [34, upright('還付される税金の\n受取場所', 7.5)],
    [34, down([4, upright('ゆうちょ\n銀行以外', 7)], [2, upright('ゆうちょ\n銀行', 6)])],
    [359, rows],
  );
}

/** The boxes for a tax accountant and the tax office, which stay empty. */
export function drawFoot(place: Placer): void {
  const accountant = (name: string, article: string) =>
    across(
      [85, label(name, {size: 8.5})],
      [259, blank],
      [34, label(article, {size: 6})],
      [35, blank],
    );
  const received = down(across(...['(西暦)年', '月', '日'].map(unit => label(unit, {size: 5}))), [
    2,
    across(blank, blank, blank),
  ]);
  place(
    33,
    1219,
    446,
    1300,
    down(accountant('税理士署名', '30条'), accountant('電話番号\n（税理士）', '33条\nの2')),
  );
  place(463, 1219, 480, 1300, upright('整理欄', 7));
  place(
    480,
    1219,
    820,
    1300,
    down(
      across(
        [2, label('通信日付印\nの年月日', {size: 6})],
        [5, coded('F12', received)],
        label('作成'),
        fieldCode('E02'),
        blank,
      ),
      across(
        label('区分'),
        label('A'),
        fieldCode('G99'),
        blank,
        label('E'),
        fieldCode('E03'),
        blank,
        label('予備'),
        fieldCode('G101'),
        blank,
      ),
    ),
  );
  place(820, 1219, 890, 1300, down(across(blank, label('確認')), [3, coded('K22', blank)]));
}
