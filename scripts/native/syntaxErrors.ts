import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export type NativeLanguage = 'kotlin' | 'swift';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text as ERROR, and a missing token as an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

/** Returns the one-based line number of each syntax error in `source`. */
export function findSyntaxErrorLines(
  language: NativeLanguage,
  source: string,
): number[] {
  return findErrorNodes(parse(language, source).root()).map(
    node => node.range().start.line + 1,
  );
}
