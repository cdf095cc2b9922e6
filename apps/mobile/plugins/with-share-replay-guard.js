const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// expo-share-intent ignores an intent that has no type.
const GUARD_SOURCE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (isFromHistory || savedInstanceState != null)) intent.setType(null)`;

/**
 * Android delivers the launch intent again when it restores an activity or reopens it from Recents.
 * Without this guard, a share that once launched the app would be captured each time.
 */
module.exports = function withShareReplayGuard(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "share-replay-guard",
      src: modConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });
};
