export interface BundledModule {
  /** Relative to the repository root, with forward slashes. */
  path: string;
  byteCount: number;
}

export interface PackageSize {
  name: string;
  byteCount: number;
}

const DEVELOPMENT_PACKAGES = ['dev', 'react-native-web'];

/** Returns the npm package of `modulePath`, or else its top-level directory. */
function getPackageName(modulePath: string): string {
  const [first = '', second] = modulePath
    .replace(/^.*node_modules\//, '')
    .split('/');
  return first.startsWith('@') ? `${first}/${second}` : first;
}

/** Returns the paths that must not be in a release bundle. */
export function listDevelopmentFiles(modules: BundledModule[]): string[] {
  return modules
    .map(({ path }) => path)
    .filter(path => DEVELOPMENT_PACKAGES.includes(getPackageName(path)));
}

/** Returns the size of each package, the largest first. */
export function listPackageSizes(modules: BundledModule[]): PackageSize[] {
  const byteCounts = new Map<string, number>();
  for (const { path, byteCount } of modules) {
    const name = getPackageName(path);
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  }
  return [...byteCounts]
    .map(([name, byteCount]) => ({ name, byteCount }))
    .sort((first, second) => second.byteCount - first.byteCount);
}
