import {render, screen} from '@testing-library/react-native';
import {ListCell} from './ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={9} onLayout={onLayout} />);
  return {onLayout, emitLateLayout: screen.getByTestId('cell').props.onLayout};
}

it('reports a late layout event for the index that the recycled cell has now', () => {
  const {onLayout, emitLateLayout} = renderCell();
  const onRecycledLayout = jest.fn();
  screen.rerender(<ListCell testID="cell" index={0} onLayout={onRecycledLayout} />);

  emitLateLayout({});

  expect(onLayout).not.toHaveBeenCalled();
  expect(onRecycledLayout).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after unmounting', () => {
  const {onLayout, emitLateLayout} = renderCell();
  screen.unmount();

  emitLateLayout({});

  expect(onLayout).not.toHaveBeenCalled();
});
