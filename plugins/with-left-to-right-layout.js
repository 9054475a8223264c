const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** The canvas places its layers by their left edges, so a mirrored layout would move them away from the touches. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
};
