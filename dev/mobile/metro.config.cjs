const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../../metro.config.cjs');

// The model runtime loads its script and WebAssembly file by URL, from the public directory.
const runtimeDirectory = path.resolve(require.resolve('@litertjs/core'), '../../wasm');
for (const fileName of ['litert_wasm_internal.js', 'litert_wasm_internal.wasm']) {
  cpSync(path.join(runtimeDirectory, fileName), path.join(__dirname, 'public/litert', fileName));
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.assetExts = phoneConfig.resolver.assetExts;
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
