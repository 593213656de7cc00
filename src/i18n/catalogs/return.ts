import {text} from '@choba/core/text';

export const returnWords = {
  law: text('根拠: {{law}}', 'Law: {{law}}'),
  seeSource: text('入力内容を見る', 'See what you entered'),
  workedFrom: text('計算に使った金額', 'Worked out from'),
};
