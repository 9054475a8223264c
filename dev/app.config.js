module.exports = {
  ...require("../app.json").expo,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  experiments: {},
};
