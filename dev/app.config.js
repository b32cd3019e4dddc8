const { name, slug, scheme, version, userInterfaceStyle } = require("../app.json").expo;

// The other fields hold paths that are relative to the repository root.
module.exports = { name, slug, scheme, version, userInterfaceStyle };
