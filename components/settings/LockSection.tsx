import PinEntry from "@/components/lock/PinEntry";
import TextButton from "@/components/TextButton";
import { DEVICE_NOTES } from "@/constants/deviceNotes";
import { useLockSettings } from "@/hooks/settings/useLockSettings";
import Section from "./Section";
import SwitchRow from "./SwitchRow";

export default function LockSection() {
  const lock = useLockSettings();
  return (
    <Section title="Lock">
      <SwitchRow
        label="App Lock"
        description={DEVICE_NOTES.lock}
        isOn={lock.isOn}
        onToggle={lock.handleToggle}
      />
      {lock.prompt ? (
        <>
          <PinEntry prompt={lock.prompt} onPin={lock.handlePin} />
          <TextButton label="Cancel" onPress={lock.handleCancel} />
        </>
      ) : (
        lock.isOn && (
          <TextButton label="Change PIN" onPress={lock.handleChange} />
        )
      )}
    </Section>
  );
}
