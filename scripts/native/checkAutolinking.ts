import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { resolveProjectPath } from '../projectFiles';
import { runNodeScript } from './runNodeScript';

const PLATFORMS = ['android', 'ios'] as const;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(resolveProjectPath('node_modules', packageName)).some(
    fileName => fileName.endsWith('.podspec'),
  );
}

/** Returns an error for each native library that a platform does not link. */
export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript('react-native/cli.js', ['config']),
  );
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );

  return PLATFORMS.flatMap(platform =>
    libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`),
  );
}
