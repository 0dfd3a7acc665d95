// Metro compiles global.css; Jest cannot parse it.
module.exports = {}
