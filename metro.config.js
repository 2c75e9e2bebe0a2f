const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.build|test-results)[\\/]/].flat();

// A module runs when it is first used, not at launch.
const baseOptions = config.transformer.getTransformOptions;
config.transformer.getTransformOptions = async (...args) => {
  const options = await baseOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

const substitute = (name, platform) => {
  // `npm run demo` swaps the root component, so no release build holds any of the demo.
  if (process.env.TEND_DEMO && name === './App') return './bench/DemoApp';
  // The same icons as plain SVG, which a browser draws without react-native-svg.
  return platform === 'web' ? name.replace(/^lucide-react-native\/icons\//, 'lucide-react/icons/') : name;
};
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, substitute(name, platform), platform);

module.exports = config;
