import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/userActions';

const WINDOW_HEIGHT = 844;
const BOTTOM_INSET = 34;
const KEYBOARD_TOP = 500;

function emitKeyboardEvent(eventName, screenY = KEYBOARD_TOP) {
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

function layOutScreen(height) {
  return fireEventAsync(screen.getByTestId('screen'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

async function openSheet() {
  await openTab('Labs');
  await pressButton('Add result');
}

beforeEach(() => renderApp());
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('pads a tab screen by the part of the keyboard above the tab bar', async () => {
  await layOutScreen(750);
  await emitKeyboardEvent('keyboardWillShow');
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 750 - KEYBOARD_TOP });
});

it('pads a sheet that receives its size after the keyboard has opened', async () => {
  await openSheet();
  await emitKeyboardEvent('keyboardWillShow');
  await layOutScreen(720);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: WINDOW_HEIGHT - KEYBOARD_TOP });
});

it('pads a screen that mounts while the keyboard is open', async () => {
  await emitKeyboardEvent('keyboardDidShow');
  await openSheet();
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: WINDOW_HEIGHT - KEYBOARD_TOP });
});

it('restores the safe area inset when the keyboard hides', async () => {
  await openSheet();
  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: BOTTOM_INSET });
});

it('ignores a keyboard event whose screenY is 0', async () => {
  await openSheet();
  await emitKeyboardEvent('keyboardWillShow', 0);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: BOTTOM_INSET });
});
