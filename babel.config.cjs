/* eslint-env es2021 */

/** Where `npm run dev` serves the API. */
const DEBUG_SERVER_URL = 'http://localhost:5173/api';

module.exports = api => {
  if (!api.env('production')) {
    process.env.CHOBA_SERVER_URL ||= DEBUG_SERVER_URL;
  } else if (!/^https:\/\/[^\s/@?#][^\s@?#]*$/.test(process.env.CHOBA_SERVER_URL ?? '')) {
    throw new Error('A release build needs CHOBA_SERVER_URL, the https:// address of its server.');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', {include: ['CHOBA_SERVER_URL']}],
      // Metro cannot read zod without this.
      '@babel/plugin-transform-export-namespace-from',
      // This one must come last.
      'react-native-worklets/plugin',
    ],
  };
};
