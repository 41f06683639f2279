interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: Record<string, unknown> | null;
}

/**
 * Returns prop `name` of the components that rendered `element`. react-native-web omits native-only
 * props such as `hitSlop` from the DOM, so they are read from the React tree.
 */
export function getNativeProp(element: Element, name: string): unknown {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.[name] !== undefined) {
      return fiber.memoizedProps[name];
    }
    fiber = fiber.return;
  }
  return undefined;
}
