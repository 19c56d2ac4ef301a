const { cp } = require("node:fs/promises");
const { join } = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const LIBRARY_PROVIDER_REMOVAL = {
  "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
  "tools:node": "remove",
};
const RESTRICTED_PROVIDER = {
  "android:name": "paytide.widget.WidgetImageProvider",
  // The library builds its image URIs from this authority.
  "android:authorities": "${applicationId}.rnwidget.imageprovider",
  "android:exported": "true",
};
/** From Android 11, the default launcher is visible only to an app that declares this query. */
const LAUNCHER_QUERY = {
  action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
  category: [{ $: { "android:name": "android.intent.category.HOME" } }],
};

function replaceProvider(config) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const providers = application.provider ?? [];
  // A prebuild over an existing project starts from the manifest of the previous one.
  if (!providers.some(({ $ }) => $["android:name"] === RESTRICTED_PROVIDER["android:name"])) {
    application.provider = [
      ...providers,
      { $: LIBRARY_PROVIDER_REMOVAL },
      { $: RESTRICTED_PROVIDER },
    ];
    manifest.queries = [...(manifest.queries ?? []), { intent: [LAUNCHER_QUERY] }];
  }
  return config;
}

async function copyProviderSource(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    join(projectRoot, "plugins/WidgetImageProvider.java"),
    join(platformProjectRoot, "app/src/main/java/paytide/widget/WidgetImageProvider.java"),
  );
  return config;
}

/**
 * react-native-android-widget serves the widget's image to every installed app, under a guessable
 * name. This replaces its content provider with a subclass that checks the caller.
 */
module.exports = function withPrivateWidgetImage(config) {
  const manifestConfig = withAndroidManifest(config, replaceProvider);
  return withDangerousMod(manifestConfig, ["android", copyProviderSource]);
};
