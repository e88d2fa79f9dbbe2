import { useServices } from "@/services/context";

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The platform's segmented control. It fills the width of its parent. */
export function SegmentedControl<Value>(props: Props<Value>) {
  const { accessibilityLabel, options, value, onChange } = props;
  const services = useServices();

  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <services.SegmentedControl
      accessibilityLabel={accessibilityLabel}
      labels={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onSelectIndex={selectOption}
    />
  );
}
