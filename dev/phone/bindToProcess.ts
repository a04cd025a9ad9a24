type AnyFunction = (...parameters: unknown[]) => unknown;

export interface AppProcess {
  isAlive: boolean;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function bindMethod(method: AnyFunction, target: object, process: AppProcess): AnyFunction {
  const bindCallback =
    (callback: AnyFunction): AnyFunction =>
    (...parameters) =>
      process.isAlive ? callback(...parameters) : undefined;
  return (...parameters) => {
    if (!process.isAlive) return createPendingPromise();
    const result = method.apply(
      target,
      parameters.map((parameter) =>
        typeof parameter === 'function' ? bindCallback(parameter as AnyFunction) : parameter,
      ),
    );
    return result instanceof Promise
      ? result.finally(() => (process.isAlive ? undefined : createPendingPromise()))
      : result;
  };
}

/** A view of `service` for one app process. Once the process is dead, no call, result or callback passes through. */
export function bindToProcess<Service extends object>(service: Service, process: AppProcess): Service {
  return new Proxy(service, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member === 'function') return bindMethod(member as AnyFunction, target, process);
      return typeof member === 'object' && member !== null ? bindToProcess(member, process) : member;
    },
  });
}
