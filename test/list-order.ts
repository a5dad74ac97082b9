import { screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByTestId>;

function getCellIndex(element: Element | null): number {
  if (!element) throw new Error('The element is not inside a FlashList cell');
  return typeof element.props.index === 'number' ? element.props.index : getCellIndex(element.parent);
}

/** Returns the matching elements from top to bottom. FlashList recycles its cells, so their tree order differs. */
export function getAllInListOrder(testId: string | RegExp) {
  return screen.getAllByTestId(testId).sort((first, second) => getCellIndex(first) - getCellIndex(second));
}
