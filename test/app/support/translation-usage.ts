import path from 'node:path';

import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const TRANSLATE_FUNCTIONS = ['t', 'i18n.t'];

/** Every string that `node` can evaluate to. Throws unless its type is a union of literals. */
function listPossibleStrings(node: ts.Expression, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap((branch) =>
      listPossibleStrings(branch, checker),
    );
  }
  if (ts.isTemplateExpression(node)) {
    let prefixes = [node.head.text];
    for (const { expression, literal } of node.templateSpans) {
      const values = listPossibleStrings(expression, checker);
      prefixes = prefixes.flatMap((prefix) => values.map((value) => prefix + value + literal.text));
    }
    return prefixes;
  }
  const type = checker.getTypeAtLocation(node);
  return (type.isUnion() ? type.types : [type]).map((member) => {
    if (member.isStringLiteral()) return member.value;
    throw new Error(`${node.getSourceFile().fileName}: ${node.getText()} is not a literal type`);
  });
}

/** The keys that the app's source can pass to `t`, according to the type checker. */
export function findUsedTranslationKeys(): Set<string> {
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const keys: string[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && TRANSLATE_FUNCTIONS.includes(node.expression.getText())) {
      keys.push(...listPossibleStrings(node.arguments[0], checker));
    }
    ts.forEachChild(node, visitNode);
  }

  for (const fileName of fileNames) visitNode(program.getSourceFile(fileName));
  return new Set(keys);
}
