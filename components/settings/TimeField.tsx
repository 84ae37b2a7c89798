import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { EVERY_ORIENTATION } from "@/components/Dialog";
import TextButton from "@/components/TextButton";
import { momentOf } from "@/domain/reminderPlan";
import { useConcealed } from "@/hooks/lock/useConcealed";

// The picker wants a whole date; on this one no clock changes.
const PLAIN_DAY = "2001-01-15";

export interface TimeFieldProps {
  label: string;
  // HH:MM.
  time: string;
  onChange(time: string): void;
}

export default function TimeField({ label, time, onChange }: TimeFieldProps) {
  const [isPicking, setPicking] = useState(false);
  const isConcealed = useConcealed();

  function handleConfirm(moment: Date): void {
    setPicking(false);
    onChange(lightFormat(moment, "HH:mm"));
  }

  // Mounted afresh each time, as the Android picker keeps its first callbacks.
  return (
    <>
      <TextButton
        label={`${label}, ${time}`}
        text={time}
        onPress={() => setPicking(true)}
      />
      {isPicking && !isConcealed && (
        <DateTimePickerModal
          isVisible
          mode="time"
          date={momentOf(PLAIN_DAY, time)}
          modalPropsIOS={{ supportedOrientations: EVERY_ORIENTATION }}
          onConfirm={handleConfirm}
          onCancel={() => setPicking(false)}
        />
      )}
    </>
  );
}
