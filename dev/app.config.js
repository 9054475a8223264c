const { pick } = require("es-toolkit");
const { expo } = require("../app.json");

// Native builds read ../app.json, whose image paths do not resolve from this directory.
module.exports = {
  ...pick(expo, ["name", "slug", "scheme", "version", "orientation", "userInterfaceStyle", "backgroundColor"]),
  ios: expo.ios,
  android: { package: expo.android.package },
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
