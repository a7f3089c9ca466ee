import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { readProjectText } from '../projectFiles';
import { runNodeScript } from './runNodeScript';

interface NativeModule {
  platform: 'android' | 'ios';
  sourcePath: string;
  /** The generated base class, relative to codegen's output directory. */
  generatedPath: string;
  /** Returns the abstract methods, as the source must declare them. */
  listMethodSignatures: (generatedCode: string) => string[];
}

const { javaPackageName } = codegenConfig.android;

function listEmitterNames(generatedCode: string): string[] {
  return generatedCode.match(/emitOn\w+/g) ?? [];
}

const NATIVE_MODULES: NativeModule[] = [
  {
    platform: 'android',
    sourcePath:
      'android/app/src/main/java/nl/torenwacht/app/TorenwachtPlatformModule.kt',
    generatedPath: `java/${javaPackageName.replaceAll('.', '/')}/NativeTorenwachtPlatformSpec.java`,
    // "void run(Promise promise)" in Java is "fun run(promise: Promise)" in Kotlin.
    listMethodSignatures: generatedCode =>
      [...generatedCode.matchAll(/public abstract \w+ (\w+)\((.*?)\);/g)].map(
        ([, name, parameters = '']) =>
          `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
      ),
  },
  {
    platform: 'ios',
    sourcePath: 'ios/Torenwacht/RCTTorenwachtPlatform.mm',
    generatedPath: `${codegenConfig.name}/${codegenConfig.name}.h`,
    listMethodSignatures: generatedCode => {
      const protocol = generatedCode.match(/@protocol.*?@end/)?.[0];
      return protocol?.match(/- \([^;]+/g) ?? [];
    },
  },
];

function collapseWhitespace(code: string): string {
  return code.replace(/\s+/g, ' ');
}

/** Runs the two commands that React Native's Gradle plugin runs. */
function generateBaseClass({ platform, generatedPath }: NativeModule): string {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'torenwacht-codegen-'),
  );
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runNodeScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      [`--platform=${platform}`, schemaPath, codegenConfig.jsSrcsDir],
    );
    runNodeScript('react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${javaPackageName}`,
    ]);
    return readFileSync(path.join(outputDirectory, generatedPath), 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function checkNativeModule(nativeModule: NativeModule): string[] {
  const { platform, sourcePath, listMethodSignatures } = nativeModule;
  const generatedCode = collapseWhitespace(generateBaseClass(nativeModule));
  const signatures = listMethodSignatures(generatedCode);
  if (signatures.length === 0) {
    return [`Found no method in the base class generated for ${platform}`];
  }

  const source = collapseWhitespace(readProjectText(sourcePath));
  return [...signatures, ...listEmitterNames(generatedCode)]
    .filter(expectedCode => !source.includes(expectedCode))
    .map(expectedCode => `${sourcePath} lacks "${expectedCode}"`);
}

/** Returns an error for each method or event of the spec that a module lacks. */
export function checkCodegen(): string[] {
  return NATIVE_MODULES.flatMap(checkNativeModule);
}
