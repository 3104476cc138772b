import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useCloseForm } from './DiscardGuard';

const Stack = createNativeStackNavigator();

function renderStack(routeNames) {
  const navigation = createNavigationContainerRef();
  const form = { close: null };
  const EmptyScreen = () => null;
  function FormScreen() {
    const closeForm = useCloseForm();
    useEffect(() => {
      form.close = closeForm;
    });
    return null;
  }
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: routeNames.map((name) => ({ name })) }}
    >
      <Stack.Navigator>
        {routeNames.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={name === 'Form' ? FormScreen : EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { form, listRouteNames: () => navigation.getRootState().routes.map(({ name }) => name) };
}

it('closes only the form when a save finishes twice', () => {
  const { form, listRouteNames } = renderStack(['Tabs', 'Module', 'Form']);

  act(() => form.close());
  act(() => form.close());

  expect(listRouteNames()).toEqual(['Tabs', 'Module']);
});

it('keeps a screen that opened while the form was saving', () => {
  const { form, listRouteNames } = renderStack(['Tabs', 'Form', 'Chat']);

  act(() => form.close());

  expect(listRouteNames()).toEqual(['Tabs', 'Chat']);
});
