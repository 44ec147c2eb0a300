import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';

it.each([
  [{ className: 'tabular-nums' }, { fontVariant: 'tabular-nums' }],
  [{ variant: 'code' }, { fontFamily: 'Menlo', fontSize: 13 }],
  [{ tone: 'link' }, { color: 'rgba(100, 178, 255, 1)' }],
])('resolves %j to the device style %j', (props, expectedStyle) => {
  render(
    <ThemeProvider scheme="dark">
      <Text {...props}>42</Text>
    </ThemeProvider>,
  );

  expect(screen.getByText('42')).toHaveStyle(expectedStyle);
});

it('limits the font scale inside a bar', () => {
  render(<ScreenHeader title="Edit row" />);

  expect(screen.getByText('Edit row')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
