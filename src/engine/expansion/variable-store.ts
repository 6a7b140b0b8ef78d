import { sortByHashOrder } from './hash-order';

export type VariableAttribute =
  'associative' | 'exported' | 'indexed' | 'integer' | 'lowercase' | 'readonly' | 'uppercase';

/** The keys of an indexed array are decimal numbers in ascending order. */
export type ArrayValue = ReadonlyMap<string, string>;

export interface Variable {
  /** Undefined for a variable that has been declared but not assigned. */
  readonly value: string | ArrayValue | undefined;
  readonly attributes: readonly VariableAttribute[];
}

const UNSET_VARIABLE: Variable = { value: undefined, attributes: [] };
const IDENTIFIER_PATTERN = /^[A-Za-z_]\w*$/;
const REFERENCE_PATTERN = /^([A-Za-z_]\w*)(?:\[(.+)\])?$/;
const FIRST_KEY = '0';
/** Enabling a key disables its value. */
const EXCLUSIVE_ATTRIBUTES = new Map<VariableAttribute, VariableAttribute>([
  ['lowercase', 'uppercase'],
  ['uppercase', 'lowercase'],
  ['associative', 'indexed'],
]);

export function isIdentifier(text: string): boolean {
  return IDENTIFIER_PATTERN.test(text);
}

/** Parses `name` or `name[subscript]`. */
export function parseVariableReference(text: string): { name: string; subscript: string | undefined } | undefined {
  const [, name, subscript] = REFERENCE_PATTERN.exec(text) ?? [];
  return name === undefined ? undefined : { name, subscript };
}

function isArray({ attributes }: Variable): boolean {
  return attributes.includes('indexed') || attributes.includes('associative');
}

function sortByIndex(elements: ArrayValue): ArrayValue {
  return new Map([...elements].sort(([left], [right]) => Number(left) - Number(right)));
}

/** Shell variables with dynamic scope. A scalar and the first element of an array are interchangeable. */
export class VariableStore {
  private readonly variables: Map<string, Variable>;
  /** For each open scope, the outer variables that its local variables shadow. */
  private readonly scopes: Map<string, Variable | undefined>[];

  constructor(variables = new Map<string, Variable>(), scopes: Map<string, Variable | undefined>[] = []) {
    this.variables = variables;
    this.scopes = scopes;
  }

  cloneStore(): VariableStore {
    return new VariableStore(
      new Map(this.variables),
      this.scopes.map((scope) => new Map(scope)),
    );
  }

  getVariableCount(): number {
    return this.variables.size;
  }

  getVariable(name: string): Variable | undefined {
    return this.variables.get(name);
  }

  listNames(): string[] {
    return [...this.variables.keys()].sort();
  }

  listLocalNames(): string[] {
    return [...(this.scopes.at(-1)?.keys() ?? [])].sort();
  }

  getValue(name: string, key = FIRST_KEY): string | undefined {
    const value = this.variables.get(name)?.value;
    if (typeof value === 'object') {
      return value.get(key);
    }
    return key === FIRST_KEY ? value : undefined;
  }

  getElements(name: string): ArrayValue {
    const value = this.variables.get(name)?.value;
    return typeof value === 'string' ? new Map([[FIRST_KEY, value]]) : (value ?? new Map());
  }

  getEnvironment(): Map<string, string> {
    const environment = new Map<string, string>();
    this.variables.forEach(({ value, attributes }, name) => {
      if (typeof value === 'string' && attributes.includes('exported')) {
        environment.set(name, value);
      }
    });
    return environment;
  }

  hasAttribute(name: string, attribute: VariableAttribute): boolean {
    return this.variables.get(name)?.attributes.includes(attribute) ?? false;
  }

  setAttribute(name: string, attribute: VariableAttribute, isEnabled = true): void {
    const { value, attributes } = this.variables.get(name) ?? UNSET_VARIABLE;
    const excludedAttribute = isEnabled ? EXCLUSIVE_ATTRIBUTES.get(attribute) : undefined;
    const otherAttributes = attributes.filter((other) => other !== attribute && other !== excludedAttribute);
    this.variables.set(name, { value, attributes: isEnabled ? [...otherAttributes, attribute] : otherAttributes });
  }

  /** Replaces the whole value. It keeps the attributes but does not enforce them. */
  setValue(name: string, value: string | ArrayValue): void {
    const { attributes } = this.variables.get(name) ?? UNSET_VARIABLE;
    if (typeof value === 'string') {
      this.variables.set(name, { value, attributes });
    } else {
      this.storeElements(name, attributes.includes('associative') ? sortByHashOrder(value) : sortByIndex(value));
    }
  }

  /** Replaces the whole value with an indexed array of `values`. */
  setList(name: string, values: readonly string[]): void {
    const elements = new Map<string, string>();
    values.forEach((value, index) => elements.set(String(index), value));
    this.storeElements(name, elements);
  }

  /** Without `key`, sets the scalar value or the first element. */
  setElement(name: string, key: string | undefined, value: string): void {
    const isScalar = key === undefined && !isArray(this.variables.get(name) ?? UNSET_VARIABLE);
    this.setValue(name, isScalar ? value : new Map(this.getElements(name)).set(key ?? FIRST_KEY, value));
  }

  /** Creates `name` without a value, unless it exists. */
  declareVariable(name: string): void {
    this.variables.set(name, this.variables.get(name) ?? UNSET_VARIABLE);
  }

  removeVariable(name: string): void {
    this.variables.delete(name);
  }

  /** Arranges for `name` to be restored when the innermost scope ends. Returns false if that is already arranged. */
  preserveVariable(name: string): boolean {
    const scope = this.scopes.at(-1);
    if (!scope || scope.has(name)) {
      return false;
    }
    scope.set(name, this.variables.get(name));
    return true;
  }

  /** Makes `name` an unset variable until the innermost scope ends. It stays exported if the outer one is. */
  declareLocal(name: string): void {
    if (this.preserveVariable(name)) {
      this.variables.set(name, {
        value: undefined,
        attributes: this.hasAttribute(name, 'exported') ? ['exported'] : [],
      });
    }
  }

  runInScope<Result>(run: () => Result): Result {
    const scope = new Map<string, Variable | undefined>();
    this.scopes.push(scope);
    try {
      return run();
    } finally {
      this.scopes.pop();
      scope.forEach((variable, name) => (variable ? this.variables.set(name, variable) : this.variables.delete(name)));
    }
  }

  private storeElements(name: string, elements: ArrayValue): void {
    const variable = this.variables.get(name) ?? UNSET_VARIABLE;
    const { attributes } = variable;
    this.variables.set(name, {
      value: elements,
      attributes: isArray(variable) ? attributes : [...attributes, 'indexed'],
    });
  }
}
