const { availableParallelism } = require('node:os');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so cached modules are valid for one value only.
  cacheVersion: process.env.TALLYWELL_API_URL ?? 'no-api-url',
  // The default is one worker on a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  resolver: { blockList: [/[/\\]server[/\\]target[/\\].*/] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
