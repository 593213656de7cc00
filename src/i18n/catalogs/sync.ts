import {text} from '@choba/core/text';

export const syncWords = {
  firstTitle: text('データを取り込んでいます', 'Getting your records'),
  firstMessage: text(
    '途中で閉じても、続きから再開します。',
    'If you close the app, it carries on from where it stopped.',
  ),
  firstRemaining: text('残り{{n, digits}}件', '{{n, digits}} to go'),
};
