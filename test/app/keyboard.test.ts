import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { PHONE, showKeyboard } from '../device-events';
import { pressButton, renderApp, renderWorkspace } from '../render-app';

const KEYBOARD_HEIGHT = 336;

function findAncestor(element, type) {
  return !element || element.type === type
    ? element
    : findAncestor(element.parent, type);
}

async function openScreen({ tabName, buttonNames }) {
  await (tabName
    ? renderWorkspace(tabName, { size: PHONE })
    : renderApp({ size: PHONE }));
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

it.each([
  { label: 'Host', buttonNames: ['Add'] },
  { label: 'Email', buttonNames: ['Account', 'Sign in'] },
  { label: 'Search tables', tabName: 'Tables', buttonNames: [] },
])(
  'keeps the screen with the $label field above the keyboard',
  async ({ label, ...route }) => {
    await openScreen(route);
    const field = await screen.findByLabelText(label);
    const container = findAncestor(field, KeyboardAvoidingView).findByType(
      'View',
    );
    await fireEventAsync(container, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, ...PHONE } },
      persist() {},
    });

    await showKeyboard(PHONE, KEYBOARD_HEIGHT);

    expect(container).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  },
);

it.each([
  { label: 'SQL', tabName: 'Ask', buttonNames: ['Write SQL'] },
  { label: 'Name', tabName: 'Dashboards', buttonNames: ['Create a dashboard'] },
])(
  'gives the $label field of a sheet the input that lifts the sheet',
  async ({ label, ...route }) => {
    await openScreen(route);

    const field = await screen.findByLabelText(label);

    expect(findAncestor(field, BottomSheetTextInput.type)).not.toBeNull();
  },
);
