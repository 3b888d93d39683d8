function createStub(members: object, getResult: () => unknown): object {
  function callStub(): unknown {
    // eslint-disable-next-line @typescript-eslint/no-unnecessary-condition -- its type omits the undefined of a plain call
    return new.target ? undefined : getResult();
  }

  return new Proxy(Object.assign(callStub, members), {
    get(target, name): unknown {
      // A `then` member would make the stub a promise that never settles.
      const isMissing = typeof name === 'string' && name !== 'then' && !(name in target);
      if (isMissing) Reflect.set(target, name, createStub({}, getResult));
      return Reflect.get(target, name);
    },
  });
}

/** Replaces a native module or class. A member outside `members` is a stub that returns nothing. */
export function createSyncStub(members: object = {}): object {
  return createStub(members, () => undefined);
}

/** Like `createSyncStub`, but each call resolves to an empty object. */
export function createAsyncStub(members: object = {}): object {
  return createStub(members, () => Promise.resolve({}));
}
