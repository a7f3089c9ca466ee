import { runCommand } from '../server/src/cli/runCommand';
import {
  listDevelopmentFiles,
  listPackageSizes,
} from './checkBundles/bundleContents';
import {
  buildReleaseBundle,
  PLATFORMS,
  type ReleaseBundle,
} from './checkBundles/releaseBundle';

const LISTED_PACKAGE_COUNT = 12;

function formatSize(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`;
}

function printSizes(platform: string, bundle: ReleaseBundle): void {
  const bytecode =
    bundle.bytecodeByteCount === null
      ? `not compiled, because hermesc has no build for ${process.platform} on ${process.arch}`
      : formatSize(bundle.bytecodeByteCount);
  console.log(
    `${platform}: JavaScript ${formatSize(bundle.javaScriptByteCount)} in ${bundle.modules.length} modules, Hermes bytecode ${bytecode}`,
  );
  const packageSizes = listPackageSizes(bundle.modules);
  for (const { name, byteCount } of packageSizes.slice(
    0,
    LISTED_PACKAGE_COUNT,
  )) {
    console.log(`${formatSize(byteCount).padStart(10)}  ${name}`);
  }
}

runCommand(async () => {
  for (const platform of PLATFORMS) {
    const bundle = await buildReleaseBundle(platform);
    printSizes(platform, bundle);
    const developmentFiles = listDevelopmentFiles(bundle.modules);
    if (developmentFiles.length > 0) {
      throw new Error(
        `The ${platform} bundle contains development files: ${developmentFiles.join(', ')}`,
      );
    }
  }
});
