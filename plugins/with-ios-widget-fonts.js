const { copyFileSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `fonts` into the widget extension, which has its own bundle. Its Info.plist lists them. */
module.exports = function withIosWidgetFonts(config, { fonts }) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const font of fonts) {
        const destinationPath = path.join(projectRoot, 'targets/widget', path.basename(font));
        copyFileSync(path.join(projectRoot, font), destinationPath);
      }
      return modConfig;
    },
  ]);
};
