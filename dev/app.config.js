const { name, slug, scheme, userInterfaceStyle } = require("../app.json").expo;

// The development build is made from the root project and opens links with its slug.
module.exports = { name, slug, scheme, userInterfaceStyle, web: { output: "single" } };
