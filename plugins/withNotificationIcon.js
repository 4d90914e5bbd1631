const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/ic_notification.png';

/** Installs `icon` as the Android drawable that the notifier names as its `smallIcon`. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(path.join(projectRoot, icon), path.join(platformProjectRoot, RESOURCE_PATH));
      return androidConfig;
    },
  ]);
};
