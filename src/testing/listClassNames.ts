import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

type ClassUsage = {className: string; filePath: string};

/** Matches `className`, `cardClassName`, `colorClass` and `TINT_CLASSES`. */
const CLASS_IDENTIFIER_PATTERN = /class(es|_?names?)?$/i;

/** Returns whether the value of `node` reaches a prop, property or variable named for classes. */
function isClassValue(node: ts.Node): boolean {
  const {parent} = node;
  if (ts.isConditionalExpression(parent)) {
    return node !== parent.condition && isClassValue(parent);
  }
  if (
    ts.isJsxExpression(parent) ||
    ts.isTemplateExpression(parent) ||
    ts.isTemplateSpan(parent) ||
    ts.isObjectLiteralExpression(parent) ||
    ts.isAsExpression(parent)
  ) {
    return isClassValue(parent);
  }
  if (ts.hasOnlyExpressionInitializer(parent) || ts.isJsxAttribute(parent)) {
    const hasClassIdentifier = CLASS_IDENTIFIER_PATTERN.test(parent.name.getText());
    return node === parent.initializer && (hasClassIdentifier || isClassValue(parent));
  }
  return false;
}

function collectClassNames(node: ts.Node, isKnownClass: (word: string) => boolean): string[] {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) {
    return node.getChildren().flatMap(child => collectClassNames(child, isKnownClass));
  }
  const words = node.text.split(/\s+/).filter(Boolean);
  // Classes without a hyphen, such as `table` and `hidden`, are also English words.
  const hasKnownClass = words.some(word => word.includes('-') && isKnownClass(word));
  return hasKnownClass || isClassValue(node) ? words : [];
}

/** Lists every word of the strings in src/ that are used as classes or contain a known class. */
export function listClassNames(isKnownClass: (word: string) => boolean): ClassUsage[] {
  return readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .flatMap(name => {
      const filePath = path.join('src', name);
      const text = readFileSync(filePath, 'utf8');
      const sourceFile = ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
      return collectClassNames(sourceFile, isKnownClass).map(className => ({className, filePath}));
    });
}
