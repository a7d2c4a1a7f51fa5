import { createStackNavigator } from '@react-navigation/stack';

const Stack = createStackNavigator();

// Screens draw their own Header.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `routes` are Stack.Screen props: `{name, component, options?}`. The first is the initial one. */
const ScreenStack = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {routes.map((route) => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
