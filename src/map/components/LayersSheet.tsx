import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { layerSettingsStore, updateLayerSettings } from "@/map/layerSettings";
import { usePersistedStore } from "@/storage/persistedStore";
import { CautionNote } from "@/ui/CautionNote";
import { Divider } from "@/ui/Divider";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Slider } from "@/ui/Slider";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";

const STYLE_OPTIONS = [
  { value: "standard", label: "Standard" },
  { value: "satellite", label: "Satellite" },
] as const;

export function LayersSheet() {
  const settings = usePersistedStore(layerSettingsStore).value;
  const { mutate: saveChanges, isError } = useMutation({ mutationFn: updateLayerSettings });
  const opacityPct = Math.round(settings.opacity * 100);
  const switchProps = { trackColor: { true: useColors().goodFill }, hitSlop: SPACING.sm };
  return (
    <Sheet title="Layers">
      <SegmentedControl
        accessibilityLabel="Map style"
        options={STYLE_OPTIONS}
        value={settings.style}
        onChange={(style) => saveChanges({ style })}
      />
      <View>
        <SettingRow
          title="Place pins"
          symbol={{ ios: "mappin.and.ellipse", android: "location_on" }}
        >
          <Switch
            {...switchProps}
            accessibilityLabel="Place pins"
            value={settings.pins}
            onValueChange={(pins) => saveChanges({ pins })}
          />
        </SettingRow>
        <Divider />
        <SettingRow title="Depth contours" symbol={SYMBOLS.waves}>
          <Switch
            {...switchProps}
            accessibilityLabel="Depth contours"
            value={settings.contours}
            onValueChange={(contours) => saveChanges({ contours })}
          />
        </SettingRow>
        <Divider />
        <SettingRow title="Contour opacity" symbol={{ ios: "drop.halffull", android: "opacity" }}>
          <Text variant="headline" color="textSecondary">
            {opacityPct}%
          </Text>
        </SettingRow>
        <Slider
          accessibilityLabel="Contour opacity"
          value={opacityPct}
          minimumValue={0}
          maximumValue={100}
          step={5}
          disabled={!settings.contours}
          onValueChange={(value) => saveChanges({ opacity: Math.round(value) / 100 })}
        />
      </View>
      {isError && <CautionNote text="Couldn’t save that change. Free up storage and try again." />}
    </Sheet>
  );
}

function SettingRow({
  title,
  symbol,
  children,
}: PropsWithChildren<{ title: string; symbol: SymbolName }>) {
  return (
    <Row gap="md" style={styles.row}>
      <IconCircle symbol={symbol} size={36} color="primary" background="primaryBackground" />
      <Text variant="headline" style={styles.title}>
        {title}
      </Text>
      <View>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 }, title: { flex: 1 } });
