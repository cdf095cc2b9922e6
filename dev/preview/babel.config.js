module.exports = require("@daycatch/mobile/babel.config");
