import {text} from '@choba/core/text';
import {cardWords} from './deductions/cards';
import {importingWords} from './deductions/importing';
import {itemWords} from './deductions/item';
import {slipWords} from './deductions/slip';

export const deductionsWords = {
  ...cardWords,
  ...importingWords,
  ...itemWords,
  ...slipWords,

  typeInstead: text('待たずに手で入力する', 'Type it in instead'),
  compareWithPaper: text(
    '読み取った内容を確かめてください。書類はタップで拡大できます。',
    'Check what was read. Tap the paper to enlarge it.',
  ),
  typeFromPaper: text(
    '書類を見ながら入力してください。タップで拡大できます。',
    'Type it from the paper. Tap that to enlarge it.',
  ),
  qualifyingGoods: text('対象の商品', 'Which items qualify?'),
  unnamedGoods: text('品名不明', 'Unnamed item'),
  discardPaper: text('この書類を破棄する', 'Discard this paper'),
  discardTitle: text('この書類を破棄しますか？', 'Discard this paper?'),
  checkThis: text('書類と見比べてください', 'Check against the paper'),

  deleteTitle: text('「{{name}}」を削除しますか？', 'Delete “{{name}}”?'),
  deleteMessage: text('申告の計算から外れます。', 'It will no longer count toward your return.'),
  goneTitle: text('この記録は削除されています', 'This has been deleted'),
  goneMessage: text(
    '残っている記録は「控除」タブで確認できます。',
    'The Deductions tab lists what you still have.',
  ),
};
