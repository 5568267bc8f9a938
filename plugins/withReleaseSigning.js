const { CodeGenerator, withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the values at build time, so no secret is written to the generated project.
const RELEASE_SIGNING_SCRIPT = `def uploadKey = ["STORE_FILE", "STORE_PASSWORD", "KEY_ALIAS", "KEY_PASSWORD"].collectEntries { suffix ->
    def propertyName = "ROUNDCALL_UPLOAD_" + suffix
    [(propertyName): project.findProperty(propertyName) ?: System.getenv(propertyName)]
}
def missingUploadKeyNames = uploadKey.findAll { !it.value }.keySet()

android {
    signingConfigs {
        release {
            if (missingUploadKeyNames.isEmpty()) {
                storeFile = file(uploadKey.ROUNDCALL_UPLOAD_STORE_FILE)
                storePassword = uploadKey.ROUNDCALL_UPLOAD_STORE_PASSWORD
                keyAlias = uploadKey.ROUNDCALL_UPLOAD_KEY_ALIAS
                keyPassword = uploadKey.ROUNDCALL_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

gradle.taskGraph.whenReady { graph ->
    def isReleaseBuild = graph.hasTask(":app:packageRelease") || graph.hasTask(":app:bundleRelease")
    if (isReleaseBuild && !missingUploadKeyNames.isEmpty()) {
        throw new GradleException("Release signing requires " + missingUploadKeyNames.join(", ") + ". See docs/building.md.")
    }
}`;

/** Signs Android release builds with the upload key instead of the template's debug keystore. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    // The script follows the template's android block, so its signingConfig takes precedence.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RELEASE_SIGNING_SCRIPT,
      tag: "roundcall-release-signing",
      anchor: /^dependencies \{$/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
