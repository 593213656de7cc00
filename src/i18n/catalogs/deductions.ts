import {text} from '@choba/core/text';
import {itemWords} from './deductions/item';
import {slipWords} from './deductions/slip';

export const deductionsWords = {
  ...itemWords,
  ...slipWords,
  checkThis: text('書類と見比べてください', 'Check against the paper'),
  deleteTitle: text('「{{name}}」を削除しますか？', 'Delete “{{name}}”?'),
  deleteMessage: text('申告の計算から外れます。', 'It will no longer count toward your return.'),
  goneTitle: text('この記録は削除されています', 'This has been deleted'),
  goneMessage: text(
    '残っている記録は「控除」タブで確認できます。',
    'The Deductions tab lists what you still have.',
  ),
};
