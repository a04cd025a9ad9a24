import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export type NativeLanguage = 'swift' | 'kotlin';

registerDynamicLanguage({ swift, kotlin });

/** The grammar rejects these in some valid positions, such as `for item in try await load() {`. */
const IGNORED_SWIFT_SYNTAX = /^[ \t]*#(if|elseif|else|endif)\b.*$|\btry await /gm;

function parseNativeSource(language: NativeLanguage, source: string): SgNode {
  return parse(language, language === 'swift' ? source.replace(IGNORED_SWIFT_SYNTAX, '') : source).root();
}

/** ERROR nodes and zero-width leaves, which stand for tree-sitter's MISSING tokens. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR') return [node];
  if (node.isLeaf()) return node.text() === '' && node.parent() ? [node] : [];
  return node.children().flatMap(findErrorNodes);
}

/** One-based line numbers. Types and APIs are not checked. */
export function findSyntaxErrorLines(language: NativeLanguage, source: string): number[] {
  return findErrorNodes(parseNativeSource(language, source)).map((node) => node.range().start.line + 1);
}

/** The sorted components of an Expo module definition, such as `AsyncFunction endStatus` or `Events onTick`. */
export function listNativeDeclarations(language: NativeLanguage, source: string): string[] {
  const pattern = /^(Name|Events|Function|AsyncFunction)\s*(?:<[^(]*>)?\(((?:\s*"\w+",?)+)/;
  const declarations = parseNativeSource(language, source)
    .findAll({ rule: { kind: 'call_expression' } })
    .flatMap((call) => {
      const [, component, names] = pattern.exec(call.text()) ?? [];
      return names?.match(/\w+/g)?.map((name) => `${component} ${name}`) ?? [];
    });
  // A chained call such as `.runOnQueue` starts with the same text as the call inside it.
  return [...new Set(declarations)].sort();
}

/** The components that a module's `index.ts` requires, in the form of `listNativeDeclarations`. */
export function listTypeScriptDeclarations(source: string): string[] {
  const root = parse(Lang.TypeScript, source).root();
  const moduleClass = root.find({ rule: { kind: 'class_declaration', regex: 'extends NativeModule' } });
  const moduleName = /requireNativeModule<\w+>\('(\w+)'\)/.exec(source)?.[1];
  if (!moduleClass || !moduleName)
    throw new Error('source must declare a NativeModule subclass and call requireNativeModule');
  const eventTypeArgument = moduleClass.find({ rule: { kind: 'type_arguments', inside: { kind: 'extends_clause' } } });
  const eventTypeName = eventTypeArgument?.text().slice(1, -1);
  const eventMap = root
    .findAll({ rule: { kind: 'type_alias_declaration' } })
    .find((alias) => getName(alias) === eventTypeName);
  const events =
    (eventMap ?? eventTypeArgument)
      ?.find({ rule: { kind: 'object_type' } })
      ?.children()
      .filter(getName) ?? [];
  const functions = moduleClass.findAll({ rule: { kind: 'method_signature', inside: { kind: 'class_body' } } });
  return [
    `Name ${moduleName}`,
    ...events.map((event) => `Events ${getName(event)}`),
    ...functions.map(
      (method) => `${/\): Promise</.test(method.text()) ? 'AsyncFunction' : 'Function'} ${getName(method)}`,
    ),
  ].sort();
}

function getName(node: SgNode): string | undefined {
  return node.field('name')?.text();
}
