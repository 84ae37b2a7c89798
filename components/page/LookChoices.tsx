import RadioGroup, { type RadioOption } from "@/components/RadioGroup";
import type { Background, Orientation, PageLook } from "@/types/entry";

const ORIENTATIONS: RadioOption<Orientation>[] = [
  { value: "portrait", label: "Portrait", icon: "crop-portrait" },
  { value: "landscape", label: "Landscape", icon: "crop-landscape" },
];

const BACKGROUNDS: RadioOption<Background>[] = [
  { value: "blank", label: "Blank", icon: "square-outline" },
  { value: "ruled", label: "Ruled", icon: "view-headline" },
  { value: "dotted", label: "Dotted", icon: "dots-grid" },
];

interface LookChoicesProps {
  look: PageLook;
  onOrientation(orientation: Orientation): void;
  onBackground(background: Background): void;
}

export default function LookChoices({
  look,
  onOrientation,
  onBackground,
}: LookChoicesProps) {
  return (
    <>
      <RadioGroup
        label="Orientation"
        options={ORIENTATIONS}
        value={look.orientation}
        onChoose={onOrientation}
      />
      <RadioGroup
        label="Background"
        options={BACKGROUNDS}
        value={look.background}
        onChoose={onBackground}
      />
    </>
  );
}
