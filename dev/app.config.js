const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

// Icons and config plugins apply only to native builds, which start from the root project.
module.exports = { expo: { name, slug, scheme, orientation, userInterfaceStyle } };
