const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in browsers.
config.resolver.assetExts.push('wasm');
// Metro inlines this variable, and would otherwise reuse the value of an earlier build.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
