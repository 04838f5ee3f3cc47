const { getDefaultConfig } = require("expo/metro-config")
const path = require("node:path")

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.join(__dirname, "..")]
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\..*/].flat()

module.exports = config
