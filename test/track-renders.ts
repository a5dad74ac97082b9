import { screen } from '@testing-library/react-native';

/** Returns a function that lists the elements under `root` that rendered since this call: each render creates new props. */
export function trackRenders() {
  const previousProps = new Set(screen.container.queryAll(() => true).map(({ props }) => props));
  return (root = screen.container) => root.queryAll(({ props }) => !previousProps.has(props)).map(({ type }) => type);
}
