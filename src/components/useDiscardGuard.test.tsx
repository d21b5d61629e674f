import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmProvider } from '../context/ConfirmContext';
import '../i18n';
import { Button } from './Button';
import { Screen } from './Screen';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

function FormScreen() {
  const { allowLeave } = useDiscardGuard(true);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <Screen title="Form">
      <Button label="Kaydet" onPress={saveForm} />
    </Screen>
  );
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => {
  render(
    <ConfirmProvider>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>,
  );
});

it.each([
  ['Düzenlemeye dön', 'Form'],
  ['Kaydetmeden çık', 'List'],
])('answering "%s" to going back ends on %s', async (answer, routeName) => {
  await pressButton('Geri');
  await pressButton(answer);

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

it('leaves without a question after a save', async () => {
  await pressButton('Kaydet');

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});
