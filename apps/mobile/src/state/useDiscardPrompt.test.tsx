import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHookAsync } from '@testing-library/react-native';
import { ServicesContext } from '../services/services';
import { useDiscardPrompt } from './useDiscardPrompt';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = ['Home', 'List', 'Form'];

/** Renders the hook in the top screen. Its dialog resolves with `choice`. */
async function renderForm({ hasUnsavedInput = true, choice = 'keep' } = {}) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: ROUTE_NAMES.map((name) => ({ name })) };
  const wrapper = ({ children }) => (
    <ServicesContext value={{ dialogs: { showDialog: async () => choice } }}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Stack.Navigator>
          {ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name}>
              {() => name === 'Form' && children}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>
  );
  const { result } = await renderHookAsync(() => useDiscardPrompt(hasUnsavedInput, {}), {
    wrapper,
  });
  return { navigation, closeScreen: result.current };
}

it.each([
  [{ hasUnsavedInput: true, choice: 'keep' }, 'Form'],
  [{ hasUnsavedInput: true, choice: 'discard' }, 'List'],
  [{ hasUnsavedInput: false }, 'List'],
])('going back with %j ends on %s', async (options, expected) => {
  const { navigation } = await renderForm(options);
  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe(expected);
});

it('closes one screen after a double tap', async () => {
  const { navigation, closeScreen } = await renderForm();
  await act(async () => {
    closeScreen();
    closeScreen();
  });
  expect(navigation.getCurrentRoute().name).toBe('List');
});
