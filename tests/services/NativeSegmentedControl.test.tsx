import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeSegmentedControl } from "@/services/NativeSegmentedControl";

jest.mock("@expo/ui/community/segmented-control", () => ({ SegmentedControl: "SegmentedControl" }));

test("reports the index of the selected segment", async () => {
  const onSelectIndex = jest.fn();
  await render(
    <NativeSegmentedControl
      accessibilityLabel="Chart"
      labels={["Level", "Flow"]}
      selectedIndex={0}
      onSelectIndex={onSelectIndex}
    />,
  );
  await fireEvent(screen.getByLabelText("Chart"), "change", {
    nativeEvent: { selectedSegmentIndex: 1, value: "Flow" },
  });
  expect(onSelectIndex).toHaveBeenCalledWith(1);
});
