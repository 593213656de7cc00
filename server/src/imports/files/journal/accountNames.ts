import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import {searchKey} from '@choba/core/text';

/** What Money Forward, freee and 弥生 call our accounts, where their name is not ours. */
const OTHER_NAMES: Partial<Record<BuiltInId, string>> = {
  cash: '小口現金',
  bank: 'その他の預金 預金 通常貯金 郵便貯金 普通貯金',
  timeDeposit: '定期積金 積立預金',
  securities: '投資有価証券 出資金',
  stock: '商品 製品 材料 原材料 仕掛品 貯蔵品 繰越商品',
  prepaid: '前払費用 前渡金 長期前払費用',
  loansReceivable: '短期貸付金 長期貸付金',
  otherReceivable: '未収金 未収収益 未収消費税 未収消費税等',
  suspensePaid: '仮払金 立替金',
  fixtures: '附属設備 付属設備 建物付属設備',
  machinery: '機械及び装置',
  vehicles: '車輌運搬具',
  equipment: '器具備品 工具器具及び備品',
  software: 'ソフトウエア',
  deposits: '敷金 保証金 差入保証金',
  loans: '短期借入金 長期借入金',
  accrued: '未払費用 未払消費税 未払消費税等',
  advances: '前受収益',
  capital: '資本金',
  // Bank interest and dividends are not business income (所得税法 第23条, 第24条).
  ownerFunds: '受取利息 受取配当金 プライベート資金',
  withheldTax: '仮払源泉税 仮払源泉所得税 受取報酬の源泉徴収税',
  sales: '売上 売上金額',
  salesReturns: '売上値引高 売上戻り高 売上割戻し高 売上値引 売上返品',
  ownUse: '家事消費等 自家消費',
  purchases: '仕入 商品仕入高 当期商品仕入高 仕入金額',
  purchaseReturns: '仕入値引高 仕入戻し高 仕入割戻し高 仕入値引 仕入返品',
  openingStock: '期首棚卸高 期首製品棚卸高',
  closingStock: '期末棚卸高 期末製品棚卸高',
  packing: '荷造運賃発送費 荷造発送費',
  travel: '交通費 旅費',
  entertainment: '交際費',
  insurance: '保険料 支払保険料',
  supplies: '備品・消耗品費 事務用品費 事務用消耗品費',
  depreciation: '繰延資産償却 開業費償却',
  welfare: '法定福利費',
  wages: '給料手当 給与手当 給料 賞与 雑給',
  outsourcing: '外注費 業務委託費 業務委託料',
  interest: '支払利息',
  rent: '家賃 支払家賃',
  badDebts: '貸倒損失 貸倒金(損失)',
  fees: '支払報酬 支払報酬料 販売手数料',
  books: '図書費 図書研究費',
  vehicleCosts: '車両関係費 車輌費',
  training: '研修採用費 採用教育費 教育研修費',
  lease: '賃借料',
  reserveAdded: '貸倒引当金繰入額',
  reserveReleased: '貸倒引当金戻入額 貸倒引当金戻入益 貸倒引当金繰戻額',
  familyWages: '青色専従者給与 青色事業専従者給与',
};

function nameKey(name: string): string {
  return searchKey(name).replace(/・/g, '');
}

const BY_NAME = new Map(
  (Object.keys(BUILT_IN_ACCOUNTS) as BuiltInId[]).flatMap(id =>
    [BUILT_IN_ACCOUNTS[id].name.ja, ...(OTHER_NAMES[id]?.split(' ') ?? [])].map(
      name => [nameKey(name), id] as const,
    ),
  ),
);

export function builtInNamed(account: string): BuiltInId | null {
  return BY_NAME.get(nameKey(account)) ?? null;
}

/** Other products keep withheld tax and credit cards as 補助科目, where we have accounts for them. */
export function refinedBy(subAccount: string, id: BuiltInId | null): BuiltInId | null {
  if ((id === 'ownerDrawings' || id === 'suspensePaid') && subAccount.includes('源泉')) {
    return 'withheldTax';
  }
  return id === 'accrued' && /カード|card/.test(searchKey(subAccount)) ? 'card' : id;
}
