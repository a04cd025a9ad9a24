import { findSyntaxErrorLines, listNativeDeclarations, listTypeScriptDeclarations } from './parseSources';

const SOURCES = {
  swift: `public class SensorModule: Module {
  public func definition() -> ModuleDefinition {
    Name("Sensor")
    Events("onError", "onValue")
    // Function("commentedOut") { 1 }
    Function("getValue") { 1 }
    AsyncFunction("openSensor") { (id: String) in
      #if compiler(>=6.4)
      print(id)
      #endif
      for value in try await loadValues() {
        print(value)
      }
    }.runOnQueue(.main)
  }
}
`,
  kotlin: `class SensorModule : Module() {
  override fun definition() = ModuleDefinition {
    Name("Sensor")
    Events("onError", "onValue")
    // Function("commentedOut") { 1 }
    Function<Int>("getValue") { 1 }
    AsyncFunction("openSensor") Coroutine { id: String ->
      print(id)
    }
  }
}
`,
};

const TYPESCRIPT_SOURCE = `type SensorEvents = { onValue(event: { value: number }): void; onError: () => void };
declare class SensorModule extends NativeModule<SensorEvents> {
  getValue(): number;
  openSensor(id: string): Promise<void>;
}
export default requireNativeModule<SensorModule>('Sensor');`;

const EXPECTED_DECLARATIONS = [
  'AsyncFunction openSensor',
  'Events onError',
  'Events onValue',
  'Function getValue',
  'Name Sensor',
];

describe.each(Object.entries(SOURCES))('%s', (language, source) => {
  test('reports no syntax error in a valid source', () => {
    expect(findSyntaxErrorLines(language, source)).toEqual([]);
  });

  test.each([
    ['brace', /}\n$/, ''],
    ['parenthesis', 'print(id)', 'print(id'],
  ])('reports a missing closing %s', (_, pattern, replacement) => {
    expect(findSyntaxErrorLines(language, source.replace(pattern, replacement))).not.toEqual([]);
  });

  test('lists the name, events and functions, ignoring comments', () => {
    expect(listNativeDeclarations(language, source)).toEqual(EXPECTED_DECLARATIONS);
  });
});

test('lists the same declarations for TypeScript, with a Promise result as AsyncFunction', () => {
  expect(listTypeScriptDeclarations(TYPESCRIPT_SOURCE)).toEqual(EXPECTED_DECLARATIONS);
});

test('throws for a TypeScript source without a NativeModule subclass', () => {
  expect(() => listTypeScriptDeclarations('export default {};')).toThrow('NativeModule subclass');
});
