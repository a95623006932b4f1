const tsx = require('tsx/cjs/api');

const { THEME_COLORS } = tsx.require('../../constants/theme.ts', module.filename);

const COLOR_NAMES = ['deckBackground', 'surface', 'mascotBackground', 'outline', 'text'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'WordlarkWidgets',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: Object.fromEntries(
    COLOR_NAMES.map((name) => [
      name,
      { light: THEME_COLORS.light[name], dark: THEME_COLORS.dark[name] },
    ]),
  ),
  images: { lark: '../../widgets/images/lark.png' },
});
