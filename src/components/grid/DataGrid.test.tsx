import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setWindowSize, TABLET } from '../../../test/device-events';
import { DataGrid } from './DataGrid';

function renderGrid(names, rows, props = {}) {
  setWindowSize(TABLET);
  const columns = names.map(name => ({ name, isNumeric: name === 'total' }));
  render(
    <DataGrid
      label="Rows"
      columns={columns}
      rows={rows}
      onPressCell={() => {}}
      {...props}
    />,
  );
}

function renderLargeGrid() {
  renderGrid(
    range(200).map(index => `c${index}`),
    range(500).map(rowIndex => range(200).map(() => `value ${rowIndex}`)),
  );
}

function scrollGrid(axis, contentOffset, layoutMeasurement = TABLET) {
  fireEvent.scroll(screen.getByTestId(`grid-${axis}-scroll`), {
    nativeEvent: { contentOffset, layoutMeasurement },
  });
}

it('mounts under 1% of the cells of 500 rows and 200 columns', () => {
  renderLargeGrid();

  expect(screen.getAllByText(/^value/).length).toBeLessThan(1000);
});

it('replaces the mounted rows after a vertical scroll', () => {
  renderLargeGrid();

  scrollGrid('vertical', { x: 0, y: 22_000 });

  expect(screen.getByLabelText('c0: value 499')).toBeOnTheScreen();
  expect(screen.queryByLabelText('c0: value 0')).toBeNull();
});

it('keeps its rows after a scroll event from a hidden screen', () => {
  renderLargeGrid();
  scrollGrid('vertical', { x: 0, y: 22_000 });

  scrollGrid('vertical', { x: 0, y: 0 }, { width: 0, height: 0 });

  expect(screen.getByLabelText('c0: value 499')).toBeOnTheScreen();
});

it('replaces the mounted columns after a horizontal scroll', async () => {
  renderLargeGrid();

  scrollGrid('horizontal', { x: 100_000, y: 0 });

  expect(await screen.findByLabelText('c199: value 0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('c0: value 0')).toBeNull();
});

it('sets NULL apart from the text "NULL"', () => {
  renderGrid(['note'], [[null], ['NULL']]);

  const [nullValue, nullText] = screen.getAllByText('NULL');

  expect(nullValue).toHaveStyle({ fontStyle: 'italic' });
  expect(nullText).not.toHaveStyle({ fontStyle: 'italic' });
});

it('right-aligns numbers with tabular figures', () => {
  renderGrid(['total'], [['1.50']]);

  expect(screen.getByLabelText('total: 1.50')).toHaveStyle({
    justifyContent: 'flex-end',
  });
  expect(screen.getByText('1.50')).toHaveStyle({
    fontVariant: 'tabular-nums',
  });
});

it('reports the position of a pressed cell among columns of the same name', () => {
  const onPressCell = jest.fn();
  renderGrid(['id', 'id'], [['1', '2']], { onPressCell });

  fireEvent.press(screen.getByLabelText('id: 2'));

  expect(onPressCell).toHaveBeenCalledWith(0, 1);
});

it('leaves vertical scrolling to its parent while every row fits', () => {
  renderGrid(['id'], [['1'], ['2']], { maxVisibleRowCount: 2 });

  expect(screen.getByTestId('grid-vertical-scroll')).toHaveProp(
    'scrollEnabled',
    false,
  );
});
