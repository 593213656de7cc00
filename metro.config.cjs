/* eslint-env es2021 */
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is compiled in, so code cached for one server must not be reused for another.
  cacheVersion: process.env.CHOBA_SERVER_URL ?? '',
});
