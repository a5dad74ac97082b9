import { fireEvent, screen } from '@testing-library/react-native';

/** A map renders once it has a size, and the test renderer reports no layout by itself. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  await fireEvent(screen.getByTestId('map-container'), 'layout', { nativeEvent: { layout } });
}
