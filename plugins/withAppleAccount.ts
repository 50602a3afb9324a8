import type { ConfigPlugin } from "expo/config-plugins";

/**
 * Applies `APPLE_TEAM_ID` and `APPLE_BUNDLE_ID`, and names the App Group as `getAppGroupId` does in
 * Swift. Must precede @bacons/apple-targets, which copies these values to the other targets.
 */
const withAppleAccount: ConfigPlugin = (config) => {
  const bundleIdentifier = process.env.APPLE_BUNDLE_ID || config.ios?.bundleIdentifier;
  config.ios = {
    ...config.ios,
    appleTeamId: process.env.APPLE_TEAM_ID || config.ios?.appleTeamId,
    bundleIdentifier,
    entitlements: {
      ...config.ios?.entitlements,
      "com.apple.security.application-groups": [`group.${bundleIdentifier}`],
    },
  };
  return config;
};

export default withAppleAccount;
