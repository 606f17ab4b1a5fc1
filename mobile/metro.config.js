const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Paper always requires its own icon font. It is given Ionicons instead, so keep that font out of the bundle.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith("vector-icons/MaterialCommunityIcons") ? "@expo/vector-icons/Ionicons" : name,
    platform,
  );

module.exports = config;
