import LookChoices from "@/components/page/LookChoices";
import Type from "@/components/Type";
import { useSettings } from "@/hooks/settings/useSettings";
import Section from "./Section";
import SwitchRow from "./SwitchRow";

export default function CanvasSection() {
  const { defaultOrientation, defaultBackground, allowZoom, update } =
    useSettings();
  return (
    <Section title="Canvas">
      <LookChoices
        look={{
          orientation: defaultOrientation,
          background: defaultBackground,
        }}
        onOrientation={(value) => update({ defaultOrientation: value })}
        onBackground={(value) => update({ defaultBackground: value })}
      />
      <Type size="caption" tone="muted">
        These are for new pages. A written page keeps its own.
      </Type>
      <SwitchRow
        label="Allow Zoom"
        description="Pinch to zoom up to 5× while writing or reading."
        isOn={allowZoom}
        onToggle={(value) => update({ allowZoom: value })}
      />
    </Section>
  );
}
