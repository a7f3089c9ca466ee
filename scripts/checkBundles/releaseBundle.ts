import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, mergeConfig, runBuild, type Module } from 'metro';
import { PROJECT_ROOT, resolveProjectPath } from '../projectFiles';
import type { BundledModule } from './bundleContents';

export const PLATFORMS = ['android', 'ios'] as const;

const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');

/** The executables in the hermes-compiler package. Linux on Arm has none. */
const HERMESC_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  modules: BundledModule[];
  javaScriptByteCount: number;
  /** Null on a machine for which hermes-compiler has no executable. */
  bytecodeByteCount: number | null;
}

function describeModule(module: Module): BundledModule {
  const code = module.output.map(({ data }) => (data as { code: string }).code);
  return {
    path: path.relative(PROJECT_ROOT, module.path).replaceAll(path.sep, '/'),
    byteCount: Buffer.byteLength(code.join('')),
  };
}

/** Returns the size of the bytecode. */
function compileBytecode(bundlePath: string): number | null {
  const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`];
  if (hermescPath === undefined) {
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(require.resolve(`hermes-compiler/hermesc/${hermescPath}`), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/** Bundles and compiles index.js with the options of a native release build. */
export async function buildReleaseBundle(
  platform: (typeof PLATFORMS)[number],
): Promise<ReleaseBundle> {
  const modules = new Set<Module>();
  const config = mergeConfig(await loadConfig({ cwd: PROJECT_ROOT }), {
    reporter: { update() {} },
    serializer: {
      processModuleFilter(module: Module) {
        modules.add(module);
        return true;
      },
    },
  });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const { code } = await runBuild(config, {
    entry: 'index.js',
    platform,
    dev: false,
    minify: false,
  });
  writeFileSync(bundlePath, code);
  return {
    modules: [...modules].map(describeModule),
    javaScriptByteCount: Buffer.byteLength(code),
    bytecodeByteCount: compileBytecode(bundlePath),
  };
}
