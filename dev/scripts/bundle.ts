import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE =
  /^(?:dev|test|bench)\/|^src\/.*\.test\.|^node_modules\/(?:react-native-web|react-dom|sql\.js)\//;

const findHermesc = (): string => {
  const executable = HERMESC_BY_PLATFORM[process.platform];
  if (!executable) throw new Error(`hermes-compiler has no executable for platform ${process.platform}`);
  return path.resolve('node_modules/hermes-compiler/hermesc', executable);
};

const assertReleaseSources = (sourceMapPath: string): void => {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  if (!relativePaths.includes('src/main.tsx')) throw new Error(`${sourceMapPath} does not list src/main.tsx`);
  const developmentSources = relativePaths.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The bundle contains development code: ${developmentSources.join(', ')}`);
};

const buildBundle = (platform: 'android' | 'ios'): void => {
  const bundlePath = `dist/${platform}.jsbundle`;
  const bytecodePath = `dist/${platform}.hbc`;
  const options = `--platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options.split(' ')], {
    stdio: 'inherit',
  });
  assertReleaseSources(`${bundlePath}.map`);
  execFileSync(findHermesc(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  console.log(
    `${bundlePath}: ${statSync(bundlePath).size} bytes, ${bytecodePath}: ${statSync(bytecodePath).size} bytes`,
  );
};

mkdirSync('dist', { recursive: true });
buildBundle('android');
buildBundle('ios');
