// A phone shows only the selected tab. Under Jest every tab renders, so queries would match them all.
jest.mock("react-native-screens", () => {
  const screens = jest.requireActual("react-native-screens");
  const { View } = jest.requireActual("react-native");

  function Screen(props) {
    return (
      <View aria-hidden={props.pointerEvents === "none"}>
        <screens.Tabs.Screen {...props} />
      </View>
    );
  }

  return { __esModule: true, ...screens, Tabs: { ...screens.Tabs, Screen } };
});
