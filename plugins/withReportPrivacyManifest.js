const REPORT_DATA_TYPES = [
  "NSPrivacyCollectedDataTypePerformanceData",
  "NSPrivacyCollectedDataTypeOtherDiagnosticData",
];

/** Declares performance reports in Apple's privacy manifest if the build has a report endpoint. */
module.exports = function withReportPrivacyManifest(config) {
  if (!process.env.EXPO_PUBLIC_REPORT_URL) {
    return config;
  }
  config.ios.privacyManifests.NSPrivacyCollectedDataTypes = REPORT_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAnalytics"],
  }));
  return config;
};
