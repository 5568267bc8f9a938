const { isTVBuild } = require("./plugins/isTVBuild");

// Only Android phones use the library. `null` keeps it out of a platform's autolinking.
module.exports = {
  dependencies: {
    "react-native-background-actions": {
      platforms: { ios: null, ...(isTVBuild() && { android: null }) },
    },
  },
};
