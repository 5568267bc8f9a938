function isTVBuild() {
  return ["1", "true"].includes(process.env.EXPO_TV);
}

module.exports = { isTVBuild };
