const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// Expo Go and the browser preview use none of the root config's native build settings.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
