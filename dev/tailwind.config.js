const baseConfig = require('../tailwind.config');

module.exports = { ...baseConfig, content: [...baseConfig.content.map((pattern) => `.${pattern}`), './**/*.tsx'] };
