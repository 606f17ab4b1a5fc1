const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

const substitutes = {
  // Paper always requires its own icon font. It is given Ionicons instead, so keep that font out of the bundle.
  "vector-icons/MaterialCommunityIcons": "@expo/vector-icons/Ionicons",
  // Paper's Babel plugin takes the themes, and nothing else that we use, from an index that brings every component.
  "react-native-paper/lib/module/index.js": "react-native-paper/lib/module/styles/themes",
};
config.resolver.resolveRequest = (context, name, platform) => {
  const substitute = Object.entries(substitutes).find(([ending]) => name.endsWith(ending))?.[1];
  return context.resolveRequest(context, substitute ?? name, platform);
};

// In a browser, a module runs when it is first used, which leaves most of them out of the start.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const { transform } = await getTransformOptions(entries, options, ...rest);
  return { transform: { ...transform, inlineRequires: options.platform === "web" } };
};

module.exports = config;
