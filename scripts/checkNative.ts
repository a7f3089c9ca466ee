/** Checks what can be checked of android/ and ios/ without their SDKs. */
import { checkAutolinking } from './native/checkAutolinking';
import { checkCodegen } from './native/checkCodegen';
import {
  findSyntaxErrorLines,
  type NativeLanguage,
} from './native/syntaxErrors';
import { listProjectFiles, readProjectText } from './projectFiles';

function checkSyntax(language: NativeLanguage, filePaths: string[]): string[] {
  return filePaths.flatMap(filePath =>
    findSyntaxErrorLines(language, readProjectText(filePath)).map(
      lineNumber => `${filePath}:${lineNumber}: syntax error`,
    ),
  );
}

const CHECKS: Record<string, () => string[]> = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Kotlin syntax': () =>
    checkSyntax('kotlin', listProjectFiles('android/app/src', '.kt')),
  'Swift syntax': () =>
    checkSyntax('swift', listProjectFiles('ios/Torenwacht', '.swift')),
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${name}: ${errors.length === 0 ? 'ok' : 'failed'}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
