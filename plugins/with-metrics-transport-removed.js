const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];

/** Removes the services through which ML Kit and Play Billing upload usage metrics to Google. */
module.exports = function withMetricsTransportRemoved(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => !SERVICE_NAMES.includes($["android:name"])),
      ...SERVICE_NAMES.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
    ];
    return manifestConfig;
  });
};
