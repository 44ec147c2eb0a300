import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { pressAndroidBack } from '../../../test/device-events';
import { Text } from '../Text';
import { defineSheet } from './define-sheet';
import { FormSheet } from './FormSheet';
import { SheetHost } from './SheetHost';

const HostedFormSheet = defineSheet(FormSheet);

async function renderSheet({ hasUnsavedChanges }) {
  const onClose = jest.fn();
  await renderAsync(
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Screen</Text>
        <HostedFormSheet
          title="Edit"
          action={{ label: 'Save', onPress: jest.fn() }}
          hasUnsavedChanges={hasUnsavedChanges}
          onClose={onClose}
        >
          <Text>Form</Text>
        </HostedFormSheet>
      </SheetHost>
    </GestureHandlerRootView>,
  );
  return onClose;
}

it('closes on Android back if nothing changed', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: false });

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each(['Cancel', 'Dismiss'])(
  'asks before %s discards changes',
  async name => {
    const onClose = await renderSheet({ hasUnsavedChanges: true });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  },
);

it('closes only the top sheet on Android back', async () => {
  await renderSheet({ hasUnsavedChanges: true });
  await pressAndroidBack();

  await pressAndroidBack();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('hides the screen beneath it from screen readers', async () => {
  await renderSheet({ hasUnsavedChanges: false });

  expect(screen.queryByText('Screen')).toBeNull();
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet({ hasUnsavedChanges: false });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
