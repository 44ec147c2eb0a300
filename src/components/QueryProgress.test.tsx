import { act, render, screen } from '@testing-library/react-native';
import { QueryProgress } from './QueryProgress';

jest.useFakeTimers();

function renderAfter(elapsedMs) {
  render(<QueryProgress startedAt={Date.now()} onCancel={jest.fn()} />);
  act(() => jest.advanceTimersByTime(elapsedMs));
}

it('has no Cancel button in the first second', () => {
  renderAfter(500);

  expect(screen.queryByRole('button')).toBeNull();
});

it('shows the elapsed time and Cancel after one second', () => {
  renderAfter(3000);

  expect(screen.getByText('Running for 3 s')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cancel query' })).toBeVisible();
});

it('reports the timeout at 30 seconds', () => {
  renderAfter(30_000);

  expect(screen.getByText('Query timed out')).toBeVisible();
});
