import {text} from '@choba/core/text';

export const onboardingWords = {
  welcome: text('帳場へようこそ', 'Welcome to Choba'),
  intro: text(
    'いくつかの質問で、あなたに合うモードを選びます。',
    'A few questions find the mode that fits you.',
  ),
  aboutYou: text('あなたについて', 'About you'),
  yearHelp: text(
    '{{year}}年1月から12月までの収入を申告します。',
    'For income from January to December {{year}}.',
  ),
  fullName: text('氏名', 'Full name'),
  nameHelp: text('マイナンバーカードと同じ表記で入力します。', 'As on your My Number card.'),
  yourIncome: text('{{year}}年の収入について', 'Your income in {{year}}'),
  recommendation: text('おすすめは「{{mode}}」モードです', 'We recommend {{mode}}'),
  recommended: text('おすすめ', 'Best fit'),
  mode: text('モード', 'Mode'),
  modeHelp: text(
    'モードはいつでも変更できます。記録は失われません。',
    'You can change mode at any time and lose nothing.',
  ),
  returnType: text('申告の種類', 'Return type'),
  blue: text('青色申告', 'Blue return'),
  white: text('白色申告', 'White return'),
  blueHelp: text(
    '青色申告は、もうけから最大65万円を差し引けます。',
    'A blue return takes up to ¥650,000 off your profit.',
  ),
  blueNeedsApproval: text(
    '承認申請書を出していない年は、青色申告を提出できません。',
    'Without the application for approval, a blue return cannot be filed for this year.',
  ),
  begin: text('はじめる', 'Get started'),
};
