const { name, slug, scheme, version, platforms, experiments } = require('../../app.json').expo;

module.exports = { name, slug, scheme, version, platforms, experiments };
