const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/?(dev\/|(src|core)\/.*\btesting\/)/;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    // The Hermes compiler ships no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/registerApp/.test(source))) {
    throw new Error(`the ${platform} source map does not list src/registerApp`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
